import { sql } from '../../db/sql.js';
import { updatePhotoAudience } from './sharing.js';
import { recordEvent } from './timeline.js';

/** Moves the previous lease's open and in-progress orders, and their photos, to `renewal`. */
export async function transferOpenWorkOrders(ctx, renewal) {
  const orders = await ctx.db.all(sql`
    update work_orders set lease_id = ${renewal.id}
    where lease_id = ${renewal.previousLeaseId} and closed_on is null
    returning id, owner_id, lease_id`);
  for (const order of orders) {
    await updatePhotoAudience(ctx, order);
    await recordEvent(ctx, order, { kind: 'transferred', author: null });
  }
}
