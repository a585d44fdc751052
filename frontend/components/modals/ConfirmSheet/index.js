import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import Sheet from '../Sheet';

/** Asks for confirmation, then calls `onConfirm(mutate)` and shows any error inline. */
export default function ConfirmSheet({
  text,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const confirm = useAction(
    async (mutate) => {
      await onConfirm(mutate);
      onClose();
    },
    { onError: setError },
  );
  const footer = (
    <>
      {error && <Banner tone="danger" text={error.message} />}
      <Stack row>
        <Button variant="secondary" label={t('cancel')} onPress={onClose} />
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={confirm.isPending}
          onPress={confirm.run}
        />
      </Stack>
    </>
  );
  return (
    <Sheet tone={danger ? 'danger' : 'good'} footer={footer} onClose={onClose} {...sheet}>
      {Boolean(text) && <Text tone="secondary">{text}</Text>}
      {children}
    </Sheet>
  );
}
