import { splitIntoBatches } from '@gablebook/rules/lists.js';
import { inTransaction } from '../../context.js';
import { latestToday, propertyToday, sql } from '../../db/sql.js';
import { queueJobs } from '../../jobs/queue.js';
import { callProvider } from '../../providers/calls.js';
import { requireCreditReporter } from '../../providers/credit-reporter.js';

const BATCH_SIZE = 250;

const toMonthStart = (date) => sql`date_trunc('month', ${date})::date`;

/** A step of the scheduled run. */
export async function queueCreditReports(ctx) {
  if (!ctx.providers.creditReporter) return;
  for (const enrollments of splitIntoBatches(await listDueEnrollments(ctx), BATCH_SIZE)) {
    await inTransaction(ctx, async (tx) => {
      const reports = await insertDueReports(tx, enrollments);
      await queueJobs(tx, 'sendCreditReport', getIds(reports));
    });
  }
}

const getIds = (rows) => rows.map(({ id }) => id);

const listDueEnrollments = ({ db, now }) =>
  db.all(sql`
    select e.id, ${toMonthStart(propertyToday(now))} as current_month_on
    from credit_enrollments e
    join leases l on l.id = e.tenancy_id
    join properties p on p.id = l.property_id
    where e.status = 'active'
      and e.next_month_on < ${toMonthStart(latestToday(now))}
      and e.next_month_on < ${toMonthStart(propertyToday(now))}`);

/**
 * Inserts a report for each finished month that has succeeded payments and no pending one. Each
 * enrollment then advances to its first month that still awaits a payment, so that a later run
 * reads only those. `skip locked` leaves an enrollment to the server that is already processing it.
 */
const insertDueReports = ({ db }, enrollments) =>
  db.all(sql`
    with due as (
      select e.*, batch."currentMonthOn" as current_month_on
      from json_to_recordset(${JSON.stringify(enrollments)}) as batch (id uuid, "currentMonthOn" date)
      join credit_enrollments e on e.id = batch.id and e.status = 'active'
      for no key update of e skip locked
    ), unreported as (
      select due.id as enrollment_id, rent.*
      from due, lateral (
        select date_trunc('month', c.due_on)::date as month_on,
          (array_agg(c.lease_id order by c.due_on desc))[1] as lease_id,
          sum(c.paid_cents) as paid_cents,
          sum(c.paid_cents) > 0 and sum(c.pending_cents) = 0 as is_reportable,
          bool_or(c.status = 'open') as is_open
        from leases l
        join lease_tenants t on t.lease_id = l.id and t.user_id = due.tenant_id
        join charges c on c.lease_id = l.id and c.period_start is not null
        where l.tenancy_id = due.tenancy_id
          and c.due_on >= due.next_month_on and c.due_on < due.current_month_on
        group by 1
      ) rent
      where not exists (
        select from credit_reports where enrollment_id = due.id and month_on = rent.month_on)
    ), cursors as (
      select due.id, coalesce(min(u.month_on), due.current_month_on) as next_month_on
      from due left join unreported u on u.enrollment_id = due.id and u.is_open and not u.is_reportable
      group by due.id, due.current_month_on
    ), advanced as (
      update credit_enrollments e set next_month_on = cursors.next_month_on
      from cursors where e.id = cursors.id and e.next_month_on < cursors.next_month_on
    )
    insert into credit_reports (enrollment_id, lease_id, month_on, amount_cents)
    select enrollment_id, lease_id, month_on, paid_cents from unreported where is_reportable
    on conflict do nothing
    returning id`);

export async function sendCreditReport(ctx, id) {
  const report = await ctx.db.first(sql`
    select r.id as report_id, r.lease_id, e.tenant_id, t.name as tenant_name,
      json_build_object('street', p.street, 'unitLabel', u.label, 'city', p.city, 'state', p.state, 'zip', p.zip) as address,
      to_char(r.month_on, 'YYYY-MM') as month, r.amount_cents
    from credit_reports r
    join credit_enrollments e on e.id = r.enrollment_id and e.status = 'active'
    join leases l on l.id = r.lease_id
    join lease_tenants t on t.lease_id = l.id and t.user_id = e.tenant_id
    join properties p on p.id = l.property_id
    join units u on u.id = l.unit_id
    where r.id = ${id} and r.sent_at is null`);
  if (!report) return;
  await callProvider(ctx, () => requireCreditReporter(ctx).report(report));
  await ctx.db.update('creditReports', id, { sentAt: ctx.now });
}
