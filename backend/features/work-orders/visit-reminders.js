import { isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { latestToday, sql } from '../../db/sql.js';
import { runInLandlordBatches } from '../../jobs/batches.js';
import { notifyUpcomingVisits } from './notices.js';
import { loadOrders } from './queries.js';

// Local time at the property, so that no push notification arrives at midnight.
const REMINDER_TIME = '08:00';

const buildReminderDueCondition = ({ now }) => sql`
  w.visit_reminder_on <= ${latestToday(now)}
  and w.visit_reminder_on + ${REMINDER_TIME}::time <= ${now}::timestamptz at time zone p.time_zone`;

/** A step of the scheduled run. */
export async function sendVisitReminders(ctx) {
  const dueOrders = await ctx.db.all(sql`
    select w.id, w.owner_id from work_orders w join properties p on p.id = w.property_id
    where ${buildReminderDueCondition(ctx)}`);
  await runInLandlordBatches(ctx, dueOrders, sendReminderBatch);
}

/** A reminder whose day has passed, or whose order is closed, is dropped. */
async function sendReminderBatch(ctx, ids) {
  const orders = await loadOrders(
    ctx,
    sql`w.id = any(${ids}) and ${buildReminderDueCondition(ctx)}`,
  );
  await ctx.db.run(
    sql`update work_orders set visit_reminder_on = null where id = any(${orders.map(({ id }) => id)})`,
  );
  await notifyUpcomingVisits(
    ctx,
    orders.filter((order) => order.visitReminderOn === order.today && isActiveStatus(order.status)),
  );
}
