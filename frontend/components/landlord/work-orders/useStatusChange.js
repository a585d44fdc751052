import { useTranslation } from 'react-i18next';
import { buildGuardedUpdate } from '@/components/common/work-orders/useOrderEditForm';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { updateWorkOrder } from '@/store/endpoints/work-orders';

/** `run(order, status)` changes the status, and shows a toast that can undo it. */
export function useStatusChange() {
  const { t } = useTranslation('workOrders');
  const showToast = useToast();
  // Closing an order clears its hold, so undo restores that too.
  const undo = useAction((mutate, updatedOrder, { status, holdReason }) =>
    mutate(
      updateWorkOrder,
      buildGuardedUpdate(updatedOrder, { status, holdReason: holdReason ?? undefined }),
    ),
  );
  return useAction(async (mutate, order, status) => {
    const updatedOrder = await mutate(updateWorkOrder, buildGuardedUpdate(order, { status }));
    // Closing a reopened order again would date it today, so that is not offered as an undo.
    const action = !order.closedOn && {
      label: t('undo'),
      onPress: () => undo.run(updatedOrder, order),
    };
    showToast(t(`statusChanged.${status}`, { number: order.number }), { action });
  });
}
