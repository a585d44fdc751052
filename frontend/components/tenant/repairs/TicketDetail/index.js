import { awaitsConfirmation, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { useTranslation } from 'react-i18next';
import EntryPermissionRow from '@/components/common/work-orders/EntryPermissionRow';
import OrderPills from '@/components/common/work-orders/OrderPills';
import ProblemCard from '@/components/common/work-orders/ProblemCard';
import Timeline from '@/components/common/work-orders/Timeline';
import { Banner, Row, RowGroup, Screen } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import ConfirmationCard from './ConfirmationCard';
import TicketButtons from './TicketButtons';

export default function TicketDetail({ query }) {
  const { t } = useTranslation('repairs');
  const sheet = useSheet();
  const ticket = query.data;
  return (
    <>
      <Screen
        narrow
        back="/repairs"
        title={ticket ? t('numberedTitle', { number: ticket.number }) : t('title')}
        query={query}
        footer={ticket && <TicketButtons ticket={ticket} openSheet={sheet.open} />}
      >
        {() => (
          <>
            {awaitsConfirmation(ticket, ticket.today) && <ConfirmationCard ticket={ticket} />}
            <ProblemCard order={ticket}>
              <OrderPills order={ticket} hideLowPriority />
              {Boolean(ticket.holdReason) && (
                <Banner tone="warning" icon="pause-circle-outline" text={ticket.holdReason} />
              )}
            </ProblemCard>
            {isActiveStatus(ticket.status) && (
              <RowGroup>
                <VisitRow ticket={ticket} />
                {!ticket.hasLeaseEnded && (
                  <EntryPermissionRow order={ticket} openSheet={sheet.open} />
                )}
              </RowGroup>
            )}
            <Timeline events={ticket.timeline} />
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}

function VisitRow({ ticket }) {
  const { t } = useTranslation('repairs');
  if (!ticket.visitOn)
    return (
      <Row
        icon="calendar-outline"
        tone="neutral"
        title={t('noVisit')}
        detail={t('noVisitDetail')}
      />
    );
  return (
    <Row
      icon="calendar-outline"
      tone="info"
      title={t('workOrders:visit.summary', { visit: formatVisit(ticket) })}
      detail={ticket.vendorName}
    />
  );
}
