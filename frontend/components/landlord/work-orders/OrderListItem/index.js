import { NEXT_STATUS } from '@gablebook/rules/work-orders/order.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import OrderCard from '@/components/common/work-orders/OrderCard';
import OrderPills from '@/components/common/work-orders/OrderPills';
import { Chip, Stack } from '@/components/ui';
import { describeProgress } from '../order-text';
import UnpostedPill from '../UnpostedPill';
import { useStatusChange } from '../useStatusChange';
import styles from './styles';

function OrderListItem({ order, hideStatus }) {
  const { t } = useTranslation('workOrders');
  const statusChange = useStatusChange();
  const nextStatus = NEXT_STATUS[order.status];
  const hasUnpostedCosts = order.unpostedCents > 0;
  return (
    <OrderCard
      order={order}
      note={describeProgress(order)}
      noteTone={order.daysOverdue > 0 ? 'danger' : undefined}
    >
      {(nextStatus || hasUnpostedCosts || !hideStatus) && (
        <OrderPills order={order} hideStatus={hideStatus}>
          {hasUnpostedCosts && <UnpostedPill cents={order.unpostedCents} />}
          {nextStatus && (
            <Stack style={styles.nextStatus}>
              <Chip
                label={t(`advance.${nextStatus}`)}
                aria-label={`${t(`advance.${nextStatus}`)} #${order.number}`}
                icon={nextStatus === 'completed' ? 'checkmark' : 'arrow-forward'}
                disabled={statusChange.isPending}
                onPress={() => statusChange.run(order, nextStatus)}
              />
            </Stack>
          )}
        </OrderPills>
      )}
    </OrderCard>
  );
}

export default memo(OrderListItem);
