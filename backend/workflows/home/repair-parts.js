import { awaitsConfirmation, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import * as z from 'zod';
import { listOrders } from '../../features/work-orders/list.js';
import { ticketOut } from '../../features/work-orders/shapes.js';

const MAX_HOME_TICKETS = 5;

const ticketsPart = {
  shape: {
    tickets: z.array(ticketOut).describe('Active tickets, and those that await "Is it fixed?".'),
  },
  async load(ctx, { unitId }) {
    // Filtering by unit includes a ticket that was completed just before a renewal started.
    const { items } = await listOrders(ctx, { unitId, limit: MAX_HOME_TICKETS });
    return {
      tickets: items.filter(
        (ticket) => isActiveStatus(ticket.status) || awaitsConfirmation(ticket, ticket.today),
      ),
    };
  },
};

export const repairParts = [ticketsPart];
