import { formatMoney } from '@gablebook/rules/money.js';
import {
  MAX_CLOSED_COUNT,
  WORK_ORDER_PRIORITIES,
  isActiveStatus,
} from '@gablebook/rules/work-orders/order.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { t } from 'i18next';
import { formatShortDate, joinParts } from '@/services/formatting';

export const describeTarget = ({ daysOverdue, targetOn, today }) =>
  daysOverdue > 0
    ? t('workOrders:target.overdue', { count: daysOverdue })
    : t('workOrders:target.summary', { date: formatShortDate(targetOn, today) });

/** Returns the closing date and cost of a closed order, or what an active one is waiting for. */
export function describeProgress(order) {
  const { closedOn, costCents, daysOverdue, holdReason, visitOn, today } = order;
  if (closedOn)
    return joinParts(formatShortDate(closedOn, today), costCents > 0 && formatMoney(costCents));
  const nextStep =
    visitOn >= today ? t('workOrders:visit.summary', { visit: formatVisit(order) }) : holdReason;
  return daysOverdue > 0
    ? joinParts(describeTarget(order), nextStep)
    : (nextStep ?? describeTarget(order));
}

/** Returns `Open 3`, or only the status name until `overview` has loaded. */
export function formatStatusWithCount(status, overview) {
  const name = t(`workOrders:status.${status}`);
  if (!overview) return name;
  const count = overview.counts[status];
  const isCapped = !isActiveStatus(status) && count > MAX_CLOSED_COUNT;
  return isCapped ? `${name} ${MAX_CLOSED_COUNT}+` : `${name} ${count}`;
}

export const getPriorityOptions = () =>
  WORK_ORDER_PRIORITIES.map((value) => ({ value, label: t(`workOrders:priority.${value}`) }));

/** Returns the `EmptyState` props for a list with no order under `filters`. */
export function getEmptyStateProps(filters) {
  if (Object.values(filters).some(Boolean))
    return {
      icon: 'search-outline',
      tone: 'neutral',
      title: t('workOrders:empty.filtered'),
      text: t('workOrders:empty.filteredText'),
    };
  return {
    icon: 'construct-outline',
    title: t('workOrders:empty.title'),
    text: t('workOrders:empty.text'),
    action: { label: t('workOrders:empty.action'), href: '/work-orders/new' },
  };
}
