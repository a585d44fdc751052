import { LIMITS } from '@gablebook/rules/limits.js';
import { sumCents } from '@gablebook/rules/money.js';
import { propertyToday, sql } from '../../db/sql.js';
import { buildFilterCondition, buildOverdueCondition } from './filters.js';

/** Summarizes the inclusive range `from` to `to`. Either bound may be omitted. */
export async function getSummary(ctx, { from, to, ...filters }) {
  const range = { from: from ?? LIMITS.firstDate, to: to ?? LIMITS.lastDate };
  const condition = buildFilterCondition(ctx, filters);
  return {
    ...(await countOrders(ctx, condition, range)),
    ...(await sumSpend(ctx, condition, range)),
  };
}

/** Open and overdue orders are counted as of `to`, or of today if that is earlier. */
const countOrders = ({ db, now, user }, condition, { from, to }) =>
  db.first(sql`
    with days as materialized (
      select id as property_id, least(${to}::date, ${propertyToday(now)}) as as_of
      from properties p where owner_id = ${user.id}
    ), orders as (
      select created_on, closed_on, target_on < as_of as is_past_target,
        created_on <= as_of and (closed_on is null or closed_on > as_of) as is_open,
        status = 'completed' and closed_on between ${from} and ${to} as is_completed
      from work_orders w join days using (property_id)
      where ${condition}
    )
    select count(*) filter (where is_open) as open_count,
      count(*) filter (where is_open and is_past_target) as overdue_count,
      count(*) filter (where created_on between ${from} and ${to}) as created_count,
      count(*) filter (where is_completed) as completed_count,
      percentile_cont(0.5) within group (order by closed_on - created_on)
        filter (where is_completed) as median_days
    from orders`);

/** Costs count on their paid date, as they do in the books. */
async function sumSpend({ db, user }, condition, { from, to }) {
  const totals = sql`sum(amount_cents) as amount_cents, sum(unposted_cents) as unposted_cents, count(*) as order_count`;
  const rows = await db.all(sql`
    with spend as materialized (
      select w.category, w.property_id, w.vendor_name, sum(c.amount_cents) as amount_cents,
        coalesce(sum(c.amount_cents) filter (where not c.is_posted), 0) as unposted_cents
      from work_orders w join work_order_costs c on c.work_order_id = w.id
      where ${condition} and c.owner_id = ${user.id} and c.paid_on between ${from} and ${to}
      group by w.id
    )
    select 'category' as dimension, category as key, null as name, ${totals} from spend group by category
    union all
    select 'property', p.id::text, p.name, ${totals}
    from spend join properties p on p.id = property_id group by p.id
    union all
    select 'vendor', min(vendor_name), min(vendor_name), ${totals} from spend group by lower(vendor_name)
    order by amount_cents desc, key`);
  const selectDimension = (name) => rows.filter(({ dimension }) => dimension === name);
  const byCategory = selectDimension('category');
  return {
    spendCents: sumCents(byCategory),
    unpostedCents: sumCents(byCategory, 'unpostedCents'),
    byCategory,
    byProperty: selectDimension('property'),
    byVendor: selectDimension('vendor'),
  };
}

/** Returns the counts of active orders and unposted costs for the landlord's Home. */
export const countOutstandingWork = ({ db, now, user }) =>
  db.first(sql`
    with active as materialized (
      select w.priority = 'urgent' as is_urgent, ${buildOverdueCondition({ now })} as is_overdue
      from work_orders w
      where w.owner_id = ${user.id} and w.closed_on is null
    ), unposted as (
      select work_order_id, amount_cents from unposted_costs where owner_id = ${user.id}
    )
    select count(*) as open_work_orders,
      count(*) filter (where is_urgent) as urgent_work_orders,
      count(*) filter (where is_overdue) as overdue_work_orders,
      count(*) filter (where is_urgent or is_overdue) as urgent_or_overdue_work_orders,
      (select count(distinct work_order_id) from unposted) as unposted_work_orders,
      (select coalesce(sum(amount_cents), 0) from unposted) as unposted_cost_cents
    from active`);
