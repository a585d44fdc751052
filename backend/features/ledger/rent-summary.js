import { latestToday, propertyToday, sql } from '../../db/sql.js';

// Counted back from `latestToday`. Without a constant lower bound, the planner scans every charge.
const MAX_DAYS_SINCE_MONTH_START = 32;

/** A landlord's figures for this month's rent, raised yet or not, and all that is past due. */
export const getRentSummary = ({ db, now, user }) =>
  db.first(sql`
    with days as materialized (
      select id as property_id, today, date_trunc('month', today::timestamp)::date as month_start,
        (date_trunc('month', today::timestamp) + interval '1 month')::date as next_month
      from properties p, lateral (select ${propertyToday(now)} as today) t
      where owner_id = ${user.id}
    ), raised as (
      select coalesce(sum(amount_cents - credited_cents), 0) as cents,
        coalesce(sum(paid_cents), 0) as rent_collected_cents,
        coalesce(sum(pending_cents), 0) as rent_pending_cents
      from charges join days using (property_id)
      where owner_id = ${user.id} and kind = 'rent' and status <> 'void'
        and due_on >= ${latestToday(now)} - ${MAX_DAYS_SINCE_MONTH_START}::integer
        and due_on >= month_start and due_on < next_month
    ), coming as (
      select coalesce(sum(next_rent_cents), 0) as cents
      from ledger_outlooks join days using (property_id)
      where owner_id = ${user.id} and next_rent_on < (select max(next_month) from days)
        and next_rent_on >= month_start and next_rent_on < next_month
    ), late as (
      select coalesce(sum(unpaid), 0) as total_overdue_cents,
        coalesce(sum(unpaid) filter (where kind = 'rent' and due_on >= month_start), 0) as rent_overdue_cents,
        count(distinct lease_id) as overdue_leases
      from charges join days using (property_id),
        lateral (select amount_cents - paid_cents - credited_cents as unpaid) u
      where owner_id = ${user.id} and status = 'open' and due_on < today
    )
    select raised.cents + coming.cents as rent_due_cents, rent_collected_cents, rent_pending_cents, late.*,
      (select coalesce(min(today), ${latestToday(now)} - 1) from days) as today
    from raised, coming, late`);
