import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The submit button under a form-level error or the offline warning. `children` are secondary buttons. */
export default function FormButtons({ form, label, danger, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && !form.formError && (
        <Banner tone="warning" icon="cloud-offline-outline" text={t('offline.title')} />
      )}
      {Boolean(form.formError) && <Banner tone="danger" text={form.formError} />}
      <Stack row>
        {children}
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={label}
          busy={form.isPending}
          onPress={form.submit}
        />
      </Stack>
    </>
  );
}
