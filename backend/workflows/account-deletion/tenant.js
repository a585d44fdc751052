import { placeName } from '@gablebook/rules/place.js';
import { sql } from '../../db/sql.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { notify } from '../../features/notices/notify.js';

/** Leaves `user` on their leases by name only, like a tenant who never joined and can be invited. */
export async function unlinkTenant(ctx, user) {
  const { db } = ctx;
  await db.run(sql`delete from autopays where tenant_id = ${user.id}`);
  await db.run(sql`delete from credit_enrollments where tenant_id = ${user.id}`);
  await db.run(sql`delete from audience_members where user_id = ${user.id}`);
  await db.run(sql`delete from invites where email = ${user.email}`);
  await db.run(sql`update lease_tenants set email = null where email = ${user.email}`);
  const rows = await db.all(sql`
    update lease_tenants set user_id = null where user_id = ${user.id} returning lease_id`);
  const leases = await leasesWithIds(
    ctx,
    rows.map(({ leaseId }) => leaseId),
  );
  const openLeases = leases.filter(({ status }) => status !== 'ended');
  await notify(ctx, ...openLeases.map((lease) => buildLandlordNotice(lease, user)));
}

const buildLandlordNotice = (lease, { name }) => ({
  userIds: [lease.ownerId],
  topic: 'leases',
  subject: `${name} deleted their Gablebook account`,
  text: `The lease for ${placeName(lease)} and its ledger are unchanged. They no longer get reminders or messages, and can't sign or pay here unless you invite them again.`,
  link: `/leases/${lease.id}`,
});
