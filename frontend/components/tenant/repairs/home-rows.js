import { t } from 'i18next';
import { getOrderRowProps } from '@/components/common/work-orders/appearance';
import { joinParts } from '@/services/formatting';
import { describeNextStep } from './ticket-text';

export function getRepairRows(lease) {
  const ticketRows = lease.tickets.map((ticket) => ({
    id: ticket.id,
    ...getOrderRowProps(
      ticket,
      joinParts(t(`workOrders:status.${ticket.status}`), describeNextStep(ticket)),
    ),
  }));
  if (lease.status !== 'active') return ticketRows;
  const reportRow = {
    id: 'report-problem',
    icon: 'construct-outline',
    title: t('repairs:report'),
    detail: t('repairs:reportDetail'),
    href: `/repairs/new?unitId=${lease.unitId}`,
  };
  return [...ticketRows, reportRow];
}
