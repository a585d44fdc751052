import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { goToTab } from '@/services/navigation';

export function getOverdueAlerts({ totalOverdueCents, overdueLeases }) {
  if (totalOverdueCents === 0) return [];
  return [
    {
      id: 'overdue',
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: t('home:overdue.title', { amount: formatMoney(totalOverdueCents) }),
      detail: t('home:overdue.detail', { count: overdueLeases }),
      href: '/reports?report=delinquency',
      navigate: goToTab,
    },
  ];
}
