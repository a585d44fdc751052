import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { t } from 'i18next';
import { getOrderRowProps } from '@/components/common/work-orders/appearance';
import { joinParts } from '@/services/formatting';
import { goToTab } from '@/services/navigation';
import { describeTarget } from './order-text';

function getOrderAlert(order) {
  const detail = joinParts(
    order.priority === 'urgent' && t('workOrders:priority.urgent'),
    order.daysOverdue > 0 && describeTarget(order),
    formatClampedPlace(order),
  );
  return { id: order.id, ...getOrderRowProps(order, detail) };
}

export function getWorkOrderAlerts(home) {
  const remainingCount = home.urgentOrOverdueWorkOrders - home.workOrderAlerts.length;
  return [
    ...home.workOrderAlerts.map(getOrderAlert),
    remainingCount > 0 && {
      id: 'more-work-orders',
      icon: 'construct-outline',
      tone: 'danger',
      title: t('workOrders:home.more', { count: remainingCount }),
      href: '/work-orders',
      navigate: goToTab,
    },
    home.unpostedWorkOrders > 0 && {
      id: 'unposted-costs',
      icon: 'receipt-outline',
      tone: 'warning',
      title: t('workOrders:costs.unpostedAmount', { amount: formatMoney(home.unpostedCostCents) }),
      detail: t('workOrders:home.unposted', { count: home.unpostedWorkOrders }),
      href: '/work-orders?unposted=true',
      navigate: goToTab,
    },
  ].filter(Boolean);
}
