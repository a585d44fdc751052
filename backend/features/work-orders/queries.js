import { addressLine } from '@gablebook/rules/place.js';
import { getDaysOverdue } from '@gablebook/rules/work-orders/order.js';
import { lockLandlord } from '../../db/locks.js';
import { pageOf } from '../../db/pages.js';
import { propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';
import { ticketOut } from './shapes.js';
import { listEvents } from './timeline.js';

/** The SQL condition on the alias `w`: a landlord sees their own orders, and a tenant their leases'. */
export function buildVisibilityCondition({ user }) {
  if (user.role === 'landlord') return sql`w.owner_id = ${user.id}`;
  return sql`w.lease_id in (select lease_id from lease_tenants where user_id = ${user.id})`;
}

/** Returns the orders that match `condition`, in list order, with every field and no access check. */
export async function loadOrders({ db, now }, condition) {
  const rows = await db.all(sql`
    select w.id, w.owner_id, w.number, w.property_id, w.unit_id, w.lease_id, w.created_by,
      w.creator_role, w.category, w.priority, w.status, w.title, w.description, w.photo_ids, w.entry_permitted,
      w.entry_note, w.hold_reason, w.target_on, w.has_custom_target, w.vendor_name, w.vendor_phone,
      w.visit_on, w.visit_start_time, w.visit_end_time, w.visit_reminder_on, w.created_on,
      w.closed_on, w.confirmed_at, w.created_at, w.updated_at,
      p.name as property_name, p.street, p.city, p.state, p.zip, ${propertyToday(now)} as today,
      (select label from units where id = w.unit_id) as unit_label,
      (select tenant_names from leases where id = w.lease_id) as tenant_names,
      coalesce((select last_day from leases where id = w.lease_id) < ${propertyToday(now)}, false) as has_lease_ended,
      (select coalesce(sum(amount_cents), 0) from work_order_costs where work_order_id = w.id) as cost_cents,
      (select coalesce(sum(amount_cents), 0) from unposted_costs where work_order_id = w.id) as unposted_cents,
      (select coalesce(sum(amount_cents - credited_cents), 0) from charges
        where work_order_id = w.id and status <> 'void') as billed_cents
    from work_orders w
    join properties p on p.id = w.property_id
    where ${condition}
    order by w.sort_key`);
  return rows.map((row) =>
    Object.assign(row, {
      address: addressLine(row),
      photoUrls: row.photoIds.map(fileUrl),
      daysOverdue: getDaysOverdue(row, row.today),
    }),
  );
}

/** Strips the fields that the signed-in user may not read. */
export function presentOrder({ user }, order) {
  if (user.role === 'landlord') return order;
  // A former tenant must not learn the unit's current door code.
  return ticketOut.parse({ ...order, entryNote: order.hasLeaseEnded ? null : order.entryNote });
}

export async function getOrder(ctx, id) {
  const [order] = await loadOrders(ctx, sql`w.id = ${id} and ${buildVisibilityCondition(ctx)}`);
  return found(order, 'work order');
}

/** Returns the order for a write, after taking its landlord's lock. */
export async function lockOrder(ctx, id) {
  const row = await ctx.db.first(
    sql`select owner_id from work_orders w where id = ${id} and ${buildVisibilityCondition(ctx)}`,
  );
  await lockLandlord(ctx.db, found(row, 'work order').ownerId);
  return getOrder(ctx, id);
}

const selectCosts = (orderId) => sql`
  select *, (not is_posted)::int as posting_rank from work_order_costs where work_order_id = ${orderId}`;

const toCostResponse = (cost) => ({
  ...cost,
  receiptUrl: fileUrl(cost.receiptId),
  transactionId: cost.isPosted ? cost.id : null,
});

/** Returns the order's cost lines, posted ones first. */
export async function listCosts({ db }, orderId) {
  const rows = await db.all(sql`${selectCosts(orderId)} order by posting_rank, seq`);
  return rows.map(toCostResponse);
}

export async function listCostPage({ db }, orderId, pageOptions) {
  const order = { keys: { postingRank: 'bigint', seq: 'bigint' } };
  const page = await pageOf(db, selectCosts(orderId), order, pageOptions);
  return { ...page, items: page.items.map(toCostResponse) };
}

export const getCost = async ({ db }, order, costId) =>
  toCostResponse(found(await db.first(sql`${selectCosts(order.id)} and id = ${costId}`), 'cost'));

/** Returns `{leaseId, userId}` for each tenant of the orders' leases who has an account. */
export const listJoinedTenants = ({ db }, orders) =>
  db.all(sql`
    select lease_id, user_id from lease_tenants
    where lease_id = any(${orders.map(({ leaseId }) => leaseId)}) and user_id is not null`);

/** A renewal takes over an open order but not its charges, so bills can be on several leases. */
const listBills = ({ db }, orderId) =>
  db.all(sql`
    select l.id as lease_id, l.tenant_names, sum(c.amount_cents - c.credited_cents) as amount_cents
    from charges c join leases l on l.id = c.lease_id
    where c.work_order_id = ${orderId} and c.status <> 'void' and c.amount_cents > c.credited_cents
    group by l.id order by l.start_on`);

export async function getOrderDetail(ctx, id) {
  const order = presentOrder(ctx, await getOrder(ctx, id));
  const timeline = await listEvents(ctx, id);
  if (ctx.user.role !== 'landlord') return { ...order, timeline };
  const joinedTenants = await listJoinedTenants(ctx, [order]);
  return {
    ...order,
    timeline,
    costs: await listCosts(ctx, id),
    bills: await listBills(ctx, id),
    hasJoinedTenant: joinedTenants.length > 0,
  };
}
