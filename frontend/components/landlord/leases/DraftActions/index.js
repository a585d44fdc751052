import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Button, Stack } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/services/navigation';
import { deleteLease, sendLease } from '@/store/endpoints/leases';
import PaperLeaseSheet from '../PaperLeaseSheet';

export default function DraftActions({ lease }) {
  const { t } = useTranslation('leases');
  const sheet = useSheet();
  const showToast = useToast();
  const sendForSigning = useAction(async (mutate) => {
    await mutate(sendLease, { id: lease.id });
    showToast(t('sentToast', { count: lease.tenants.length }));
  });
  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title'),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) => mutate(deleteLease, { id: lease.id }).then(() => goBack('/leases')),
    });
  return (
    <Stack>
      <Button
        icon="paper-plane-outline"
        label={t('send')}
        busy={sendForSigning.isPending}
        onPress={sendForSigning.run}
      />
      <Button
        variant="secondary"
        icon="document-attach-outline"
        label={t('tenancy:paper.button')}
        onPress={() => sheet.open(PaperLeaseSheet, { lease })}
      />
      <Button variant="secondary" label={t('edit')} href={`/leases/${lease.id}/edit`} />
      <Button variant="quietDanger" label={t('delete')} onPress={confirmDeletion} />
      {sheet.element}
    </Stack>
  );
}
