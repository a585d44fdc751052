import { useTranslation } from 'react-i18next';
import { Banner, Stack } from '@/components/ui';
import { FormContext } from '../useField';

export default function Form({ form, children }) {
  const { t } = useTranslation();
  return (
    <FormContext value={form}>
      <Stack gap="md">
        {form.draft.isRestored && (
          <Banner
            icon="create-outline"
            text={t('draft.restored')}
            action={{ label: t('draft.discard'), onPress: form.draft.discard }}
          />
        )}
        {form.draft.hasConflicts && (
          <Banner
            tone="warning"
            text={t('draft.conflict')}
            action={{ label: t('draft.restore'), onPress: form.draft.applyConflicts }}
          />
        )}
        {children}
      </Stack>
    </FormContext>
  );
}
