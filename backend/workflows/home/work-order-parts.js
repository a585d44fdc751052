import * as z from 'zod';
import { listOrders } from '../../features/work-orders/list.js';
import { workOrderOut } from '../../features/work-orders/shapes.js';
import { countOutstandingWork } from '../../features/work-orders/summary.js';
import { centsOut } from '../../http/shapes.js';

const MAX_ALERT_ORDERS = 3;

const countsPart = {
  shape: {
    openWorkOrders: z.int().describe('Orders that are open or in progress.'),
    urgentWorkOrders: z.int(),
    overdueWorkOrders: z.int(),
    urgentOrOverdueWorkOrders: z.int(),
    unpostedWorkOrders: z.int(),
    unpostedCostCents: centsOut,
  },
  load: countOutstandingWork,
};

const alertsPart = {
  shape: { workOrderAlerts: z.array(workOrderOut).describe('The first urgent or overdue orders.') },
  async load(ctx) {
    // Urgent and overdue orders sort first.
    const { items } = await listOrders(ctx, { active: true, limit: MAX_ALERT_ORDERS });
    return {
      workOrderAlerts: items.filter(
        ({ priority, daysOverdue }) => priority === 'urgent' || daysOverdue > 0,
      ),
    };
  },
};

export const workOrderParts = [countsPart, alertsPart];
