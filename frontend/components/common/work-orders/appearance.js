import { isActiveStatus } from '@gablebook/rules/work-orders/order.js';

export const ICONS_BY_CATEGORY = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  appliance: 'cube-outline',
  hvac: 'thermometer-outline',
  other: 'hammer-outline',
};

export const STATUS_TONES = {
  open: 'info',
  in_progress: 'warning',
  completed: 'good',
  cancelled: 'neutral',
};

export function getOrderTone({ status, priority, daysOverdue }) {
  const needsAttention = isActiveStatus(status) && (priority === 'urgent' || daysOverdue > 0);
  return needsAttention ? 'danger' : STATUS_TONES[status];
}

/** Returns the `Row` props of a link to `order`. */
export const getOrderRowProps = (order, detail) => ({
  icon: ICONS_BY_CATEGORY[order.category],
  tone: getOrderTone(order),
  title: order.title,
  detail,
  href: `/work-orders/${order.id}`,
});
