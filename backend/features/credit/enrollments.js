import { monthStart } from '@gablebook/rules/calendar.js';
import { matching, sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { requireCreditReporter } from '../../providers/credit-reporter.js';
import { assertNoPendingDeletion } from '../accounts/users.js';
import { lockLease } from '../leases/queries.js';
import { getCreditReporting } from './queries.js';

export async function setCreditReporting(ctx, leaseId, { active }) {
  const lease = await lockLease(ctx, leaseId);
  if (active) await enrollTenant(ctx, lease);
  else await cancelEnrollments(ctx, { tenantId: ctx.user.id, tenancyId: lease.tenancyId });
  return getCreditReporting(ctx, lease);
}

async function enrollTenant(ctx, lease) {
  requireCreditReporter(ctx);
  if (lease.status !== 'active') {
    throw refused(
      'lease_not_active',
      'Credit reporting needs a lease that is signed and has not ended.',
    );
  }
  await assertNoPendingDeletion(ctx);
  await ctx.db.run(sql`
    insert into credit_enrollments as e (tenancy_id, tenant_id, status, opted_in_at, next_month_on)
    values (${lease.tenancyId}, ${ctx.user.id}, 'active', ${ctx.now}, ${monthStart(lease.today)})
    on conflict (tenant_id, tenancy_id) do update
    set status = 'active', opted_in_at = excluded.opted_in_at, next_month_on = excluded.next_month_on
    where e.status = 'cancelled'`);
}

/** Cancels the enrollments that match `filters`, and discards their unsent reports. */
export const cancelEnrollments = ({ db }, filters) =>
  db.run(sql`
    with cancelled as (
      update credit_enrollments e set status = 'cancelled'
      where status = 'active' ${matching('e', filters)} returning id)
    delete from credit_reports where sent_at is null and enrollment_id in (select id from cancelled)`);

/** A backdated `renewal` adds rent to months that the enrollments' cursors have already passed. */
export const rewindEnrollments = ({ db }, renewal) =>
  db.run(sql`
    update credit_enrollments e
    set next_month_on = least(e.next_month_on, greatest(
      ${monthStart(renewal.startOn)}::date,
      date_trunc('month', e.opted_in_at at time zone p.time_zone)::date))
    from properties p
    where p.id = ${renewal.propertyId} and e.tenancy_id = ${renewal.tenancyId}`);
