import { awaitsConfirmation, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { t } from 'i18next';

/** Returns what comes next for the tenant on `ticket`, or null. */
export function describeNextStep(ticket) {
  if (awaitsConfirmation(ticket, ticket.today)) return t('repairs:confirm.question');
  if (isActiveStatus(ticket.status) && ticket.visitOn >= ticket.today)
    return t('workOrders:visit.summary', { visit: formatVisit(ticket) });
  return ticket.holdReason;
}
