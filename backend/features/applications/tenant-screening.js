import { sql } from '../../db/sql.js';
import { found, refused } from '../../http/refusals.js';
import { requireScreeningProvider } from '../../providers/screening-provider.js';
import { lockLease } from '../leases/queries.js';
import { landlordNameOf } from '../leases/tenants.js';
import { notify } from '../notices/notify.js';
import { queueApplicantMail } from './notifications.js';
import { getApplication } from './queries.js';

/** Asks a current tenant for details and consent. An undecided application of theirs is reused. */
export async function requestTenantConsent(ctx, { leaseId, tenantId }) {
  const lease = await lockLease(ctx, leaseId);
  const tenant = await getJoinedTenant(ctx, leaseId, tenantId);
  if (lease.status !== 'active')
    throw refused('lease_not_active', 'Only a tenant on an active lease can be screened.');
  requireScreeningProvider(ctx);

  const undecided = await ctx.db.first(sql`
    select * from applications
    where lease_id = ${leaseId} and tenant_id = ${tenantId} and decided_at is null`);
  const application = undecided ?? (await createTenantApplication(ctx, lease, tenant));
  if (!application.consentAt) await queueApplicantMail(ctx, application.id, 'consentRequest');
  return getApplication(ctx, application.id);
}

async function getJoinedTenant({ db }, leaseId, userId) {
  const tenant = await db.first(sql`
    select u.id, u.email, t.name from lease_tenants t join users u on u.id = t.user_id
    where t.lease_id = ${leaseId} and u.id = ${userId} and u.email is not null`);
  return found(tenant, 'tenant');
}

async function createTenantApplication(ctx, lease, tenant) {
  // A notice is stored in plain text, so it refers to the mail instead of holding the private key.
  await notify(ctx, {
    userIds: [tenant.id],
    topic: 'applications',
    subject: 'Your consent to screening',
    text: `${landlordNameOf(lease)} asks for your consent to screening. To answer, use the private link that we sent to ${tenant.email}.`,
    link: '/portal',
    alreadyMailed: true,
  });
  return ctx.db.insert('applications', {
    ownerId: lease.ownerId,
    unitId: lease.unitId,
    leaseId: lease.id,
    tenantId: tenant.id,
    status: 'submitted',
    applicantEmail: tenant.email,
    fullName: tenant.name,
    createdAt: ctx.now,
  });
}
