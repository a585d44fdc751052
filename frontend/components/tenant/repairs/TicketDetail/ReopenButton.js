import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { updateWorkOrder } from '@/store/endpoints/work-orders';

export default function ReopenButton({ ticket, label }) {
  const { t } = useTranslation('repairs');
  const showToast = useToast();
  const reopen = useAction(async (mutate) => {
    await mutate(updateWorkOrder, { id: ticket.id, status: 'open' });
    showToast(t('reopened'));
  });
  return (
    <Button grow variant="secondary" label={label} busy={reopen.isPending} onPress={reopen.run} />
  );
}
