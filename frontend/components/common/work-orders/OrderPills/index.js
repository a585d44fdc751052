import { isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { Pill, Stack } from '@/components/ui';
import { STATUS_TONES } from '../appearance';

/** The priority is shown only while it matters: for an active order that is not normal. */
export default function OrderPills({ order, hideStatus, hideLowPriority, children }) {
  const { t } = useTranslation('workOrders');
  const { status, priority, holdReason } = order;
  const activePriority = isActiveStatus(status) ? priority : null;
  return (
    <Stack row wrap gap="sm">
      {activePriority === 'urgent' && <Pill tone="danger" label={t('priority.urgent')} />}
      {activePriority === 'low' && !hideLowPriority && <Pill label={t('priority.low')} />}
      {!hideStatus && <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      {Boolean(holdReason) && <Pill tone="warning" label={t('hold.pill')} />}
      {children}
    </Stack>
  );
}
