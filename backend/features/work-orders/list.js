import { MAX_CLOSED_COUNT } from '@gablebook/rules/work-orders/order.js';
import { pageOf } from '../../db/pages.js';
import { sql } from '../../db/sql.js';
import { buildFilterCondition } from './filters.js';
import { buildVisibilityCondition, loadOrders, presentOrder } from './queries.js';

const LIST_ORDER = { keys: { sortKey: 'bigint', ownerId: 'uuid' } };
const MEDIAN_SAMPLE_SIZE = 50;

/** Selects the page's ids first, so that joins and cost sums run only for the rows returned. */
export async function listOrders(ctx, { limit, cursor, ...filters }) {
  const idQuery = sql`select id, sort_key, owner_id from work_orders w where ${buildFilterCondition(ctx, filters)}`;
  const { items, nextCursor } = await pageOf(ctx.db, idQuery, LIST_ORDER, { limit, cursor });
  if (items.length === 0) return { items, nextCursor };
  const orders = await loadOrders(ctx, sql`w.id = any(${items.map(({ id }) => id)})`);
  return { items: orders.map((order) => presentOrder(ctx, order)), nextCursor };
}

/** Returns the first `limit` orders of each of `unitIds`, in list order. */
export async function listFirstOrdersByUnit(ctx, unitIds, limit) {
  const idQuery = sql`
    select id from unnest(${unitIds}::uuid[]) as unit (unit_id), lateral (
      select id from work_orders w where ${buildVisibilityCondition(ctx)} and w.unit_id = unit.unit_id
      order by sort_key limit ${limit}) as first_orders`;
  const orders = await loadOrders(ctx, sql`w.id = any(array(${idQuery}))`);
  return orders.map((order) => presentOrder(ctx, order));
}

/** Returns the count per status under `filters`, and the median duration of recent orders. */
export async function getOverview(ctx, filters) {
  const condition = buildFilterCondition(ctx, filters);
  const countClosed = (status) => sql`(
    select count(*) from (
      select from work_orders w where ${condition} and status = ${status} limit ${MAX_CLOSED_COUNT + 1}
    ) as capped)`;
  const { open, inProgress, completed, cancelled, recentMedianDays } = await ctx.db.first(sql`
    select count(*) filter (where status = 'open') as open,
      count(*) filter (where status = 'in_progress') as in_progress,
      ${countClosed('completed')} as completed,
      ${countClosed('cancelled')} as cancelled,
      (select percentile_cont(0.5) within group (order by days) from (
        select closed_on - created_on as days from work_orders
        where owner_id = ${ctx.user.id} and status = 'completed'
        order by sort_key limit ${MEDIAN_SAMPLE_SIZE}) as recent) as recent_median_days
    from work_orders w
    where ${condition} and closed_on is null`);
  return { counts: { open, in_progress: inProgress, completed, cancelled }, recentMedianDays };
}

/** Returns earlier orders' vendors: first those used for `category`, then the most recent. */
export async function listVendors({ db, user }, { category = null }) {
  const items = await db.all(sql`
    select
      (select vendor_name from work_orders where owner_id = ${user.id} and number = latest_number) as name,
      (select vendor_phone from work_orders where owner_id = ${user.id} and number = latest_number_with_phone) as phone
    from (
      select max(number) as latest_number,
        max(number) filter (where vendor_phone is not null) as latest_number_with_phone,
        bool_or(category = ${category}) as has_category
      from work_orders
      where owner_id = ${user.id} and vendor_name is not null
      group by lower(vendor_name)
    ) as vendors
    order by has_category desc, latest_number desc`);
  return { items };
}
