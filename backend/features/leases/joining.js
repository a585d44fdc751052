import { lockLandlord } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { Refusal, refused } from '../../http/refusals.js';
import { sha256 } from '../../http/secrets.js';
import { linkSigner } from '../documents/documents.js';
import { setAudience } from '../media/attachments.js';
import { leasesWithIds } from './queries.js';

/** Makes the signed-in user the tenant whom an invite was sent to. */
export async function redeemInvite(ctx, code) {
  const { db, now, user } = ctx;
  await lockLandlord(db, (await getUsableInvite(ctx, code)).ownerId);
  const invite = await getUsableInvite(ctx, code);
  await becomeTenant(ctx);
  await db.update('invites', invite.id, { acceptedAt: now });
  await db.update('users', user.id, { name: user.name || invite.name });

  const lease = (await joinTenancy(ctx, invite)).find(({ id }) => id === invite.leaseId);
  const documentToSignId = lease.status === 'sent' ? lease.documentId : null;
  return { ...invite, acceptedAt: now.toISOString(), documentToSignId };
}

/** Links the user to each lease of the renewal chain that lists their address, and returns those. */
async function joinTenancy(ctx, { tenancyId, email }) {
  const { db, user } = ctx;
  const parties = await db.all(sql`
    update lease_tenants t set user_id = ${user.id}
    from leases l
    where l.id = t.lease_id and l.tenancy_id = ${tenancyId} and t.email = ${email}
      and (t.user_id is null or t.user_id = ${user.id})
    returning t.id, t.lease_id`);
  for (const party of parties) {
    await linkSigner(ctx, party.id, user.id);
    await setAudience(ctx, party.id, [user.id]);
  }
  const leases = await leasesWithIds(
    ctx,
    parties.map(({ leaseId }) => leaseId),
  );
  for (const lease of leases) await setAudience(ctx, lease.id, lease.tenantIds);
  return leases;
}

async function getUsableInvite({ db, now, user }, code) {
  const invite = await db.first(sql`
    select i.*, l.owner_id, l.tenancy_id, t.name
    from invites i join leases l on l.id = i.lease_id join lease_tenants t on t.id = i.party_id
    where i.code_hash = ${sha256(code)} and i.email = ${user.email}`);
  if (!invite) {
    const message = `No invite for ${user.email} has that code. Check the code, or sign in with the address that it was sent to.`;
    throw new Refusal(404, 'not_found', message, { code: message });
  }
  if (invite.acceptedAt) throw refused('invite_used', 'That invite code was already used.', 'code');
  if (new Date(invite.expiresAt) <= now) {
    throw refused(
      'invite_expired',
      'That invite has expired. Ask your landlord to send it again.',
      'code',
    );
  }
  return invite;
}

/** Someone who chose Landlord by mistake can still join, as long as they have entered nothing. */
async function becomeTenant({ db, user }) {
  const changed = await db.run(sql`
    update users set role = 'tenant'
    where id = ${user.id}
      and not exists (select from properties where owner_id = ${user.id})
      and not exists (select from transactions where owner_id = ${user.id})`);
  if (!changed) {
    throw refused(
      'landlord_account',
      "This is a landlord's account. Ask for the invite at another e-mail address.",
      'code',
    );
  }
}
