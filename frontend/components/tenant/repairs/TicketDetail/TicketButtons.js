import { canTenantCancel, canTenantReopen } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import CommentSheet from '@/components/common/work-orders/CommentSheet';
import { ConfirmSheet } from '@/components/modals';
import { Button, Stack } from '@/components/ui';
import { updateWorkOrder } from '@/store/endpoints/work-orders';
import ReopenButton from './ReopenButton';

export default function TicketButtons({ ticket, openSheet }) {
  const { t } = useTranslation('repairs');
  const confirmCancellation = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'close-circle-outline',
      title: t('cancellation.title'),
      text: t('cancellation.text'),
      confirmLabel: t('cancellation.confirm'),
      onConfirm: (mutate) => mutate(updateWorkOrder, { id: ticket.id, status: 'cancelled' }),
    });
  return (
    <Stack row>
      {canTenantCancel(ticket) && (
        <Button
          grow
          variant="secondary"
          label={t('cancellation.open')}
          onPress={confirmCancellation}
        />
      )}
      {ticket.confirmedAt && canTenantReopen(ticket, ticket.today) && (
        <ReopenButton ticket={ticket} label={t('reopen')} />
      )}
      <Button
        grow
        variant={ticket.closedOn ? 'secondary' : 'primary'}
        label={t('workOrders:comment.open')}
        onPress={() => openSheet(CommentSheet, { order: ticket })}
      />
    </Stack>
  );
}
