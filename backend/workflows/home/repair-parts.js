import { awaitsConfirmation, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import * as z from 'zod';
import { listFirstOrdersByUnit } from '../../features/work-orders/list.js';
import { ticketOut } from '../../features/work-orders/shapes.js';

const MAX_HOME_TICKETS = 5;

export const ticketsPart = {
  shape: {
    tickets: z.array(ticketOut).describe('Active tickets, and those that await "Is it fixed?".'),
  },
  async load(ctx, { leases }) {
    // Filtering by unit includes a ticket that was completed just before a renewal started.
    const unitIds = leases.map(({ unitId }) => unitId);
    const tickets = (await listFirstOrdersByUnit(ctx, unitIds, MAX_HOME_TICKETS)).filter(
      (ticket) => isActiveStatus(ticket.status) || awaitsConfirmation(ticket, ticket.today),
    );
    return unitIds.map((unitId) => ({
      tickets: tickets.filter((ticket) => ticket.unitId === unitId),
    }));
  },
};
