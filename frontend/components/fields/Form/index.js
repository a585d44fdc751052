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
        {children}
      </Stack>
    </FormContext>
  );
}
