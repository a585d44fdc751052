import { pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { isVisibleLease } from '../leases/queries.js';

const NEWEST_LEASE_FIRST = { keys: { leaseSeq: 'bigint' }, descending: true };
const NO_ENROLLMENT = { id: null, status: null, optedInAt: null, reports: [] };

// An enrollment covers a renewal chain. It is listed under `leaseId`, or else the chain's last lease.
const selectOwnEnrollments = (ctx, { leaseId, ...filters }) => sql`
  select e.id, e.tenant_id, e.tenancy_id, e.status, e.opted_in_at, lease.id as lease_id, lease.seq as lease_seq,
    array(
      select json_build_object('month', to_char(month_on, 'YYYY-MM'), 'amountCents', amount_cents)
      from credit_reports where enrollment_id = e.id and sent_at is not null order by month_on desc
    ) as reports
  from credit_enrollments e
  cross join lateral (
    select l.id, l.seq from leases l
    where l.tenancy_id = e.tenancy_id and ${isVisibleLease(ctx)} ${matching('l', { id: leaseId })}
    order by l.start_on desc limit 1) as lease
  where e.tenant_id = ${ctx.user.id} ${matching('e', filters)}`;

const toEnrollmentResponse = (enrollment) => ({
  ...enrollment,
  active: enrollment.status === 'active',
  lastReportedMonth: enrollment.reports[0]?.month ?? null,
});

/** Returns the signed-in tenant's `creditReportingOut` for each of `leases`, also before any opt-in. */
export async function listCreditReporting(ctx, leases) {
  const enrollments = await ctx.db.all(selectOwnEnrollments(ctx, {}));
  return leases.map((lease) => {
    const enrollment =
      enrollments.find(({ tenancyId }) => tenancyId === lease.tenancyId) ?? NO_ENROLLMENT;
    return toEnrollmentResponse({ ...enrollment, leaseId: lease.id, tenantId: ctx.user.id });
  });
}

export async function getCreditReporting(ctx, lease) {
  const [creditReporting] = await listCreditReporting(ctx, [lease]);
  return creditReporting;
}

export async function getEnrollment(ctx, id) {
  const enrollment = await ctx.db.first(selectOwnEnrollments(ctx, { id }));
  return toEnrollmentResponse(found(enrollment, 'enrollment'));
}

export async function listEnrollments(ctx, { limit, cursor, ...filters }) {
  const query = selectOwnEnrollments(ctx, filters);
  const page = await pageOf(ctx.db, query, NEWEST_LEASE_FIRST, { limit, cursor });
  return { ...page, items: page.items.map(toEnrollmentResponse) };
}
