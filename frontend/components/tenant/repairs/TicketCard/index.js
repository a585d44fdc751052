import OrderCard from '@/components/common/work-orders/OrderCard';
import OrderPills from '@/components/common/work-orders/OrderPills';
import { Stack, Text } from '@/components/ui';
import { formatShortDate } from '@/services/formatting';
import { describeNextStep } from '../ticket-text';

export default function TicketCard({ ticket }) {
  return (
    <OrderCard order={ticket} note={describeNextStep(ticket)} noteTone="text">
      <Stack row wrap spread>
        <OrderPills order={ticket} hideLowPriority />
        <Text variant="caption">
          {formatShortDate(ticket.closedOn ?? ticket.createdOn, ticket.today)}
        </Text>
      </Stack>
    </OrderCard>
  );
}
