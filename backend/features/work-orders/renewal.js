import { empty, sql } from '../../db/sql.js';
import { isVisibleLease } from '../leases/queries.js';
import { updatePhotoAudience } from './sharing.js';
import { recordEvent } from './timeline.js';

/** Moves the orders that match `condition`, and their photos, to the lease `leaseId`. */
async function transferOrders(ctx, condition, leaseId) {
  const orders = await ctx.db.all(sql`
    update work_orders set lease_id = ${leaseId} where ${condition} returning id, owner_id, lease_id`);
  for (const order of orders) {
    await updatePhotoAudience(ctx, order);
    await recordEvent(ctx, order, { kind: 'transferred', author: null });
  }
}

/** Moves the previous lease's open and in-progress orders to `renewal`. */
export const transferOpenWorkOrders = (ctx, renewal) =>
  transferOrders(ctx, sql`lease_id = ${renewal.previousLeaseId} and closed_on is null`, renewal.id);

/**
 * Moves a reopened `order` to the running renewal of its lease, if there is one, unless the
 * signed-in user or the tenant who reported it would lose access. Returns the order's lease id.
 */
export async function transferReopenedOrder(ctx, order) {
  const hasReporter = sql`and l.id in (select lease_id from lease_tenants where user_id = ${order.createdBy})`;
  const renewal = await ctx.db.first(sql`
    select l.id
    from leases previous
    join leases l on l.tenancy_id = previous.tenancy_id and l.start_on > previous.start_on
    where previous.id = ${order.leaseId} and l.status = 'active' and not l.awaits_takeover
      and ${isVisibleLease(ctx)} ${order.creatorRole === 'tenant' ? hasReporter : empty}
    order by l.start_on desc limit 1`);
  if (!renewal) return order.leaseId;
  await transferOrders(ctx, sql`id = ${order.id}`, renewal.id);
  return renewal.id;
}
