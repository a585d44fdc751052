import { randomUUID } from 'node:crypto';
import { placeName } from '@gablebook/rules/place.js';
import { addDays } from 'date-fns/addDays';
import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found, refused } from '../../http/refusals.js';
import { randomCode, sha256 } from '../../http/secrets.js';
import { queueJobs } from '../../jobs/queue.js';
import { sendEmail } from '../../providers/notifier.js';
import { leasesWithIds, lockLease } from './queries.js';
import { landlordNameOf } from './tenants.js';

const INVITE_DAYS = 14;
// Without 0, O, 1, I and L, which people mistake for each other.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Invites each tenant afresh. Any earlier code of theirs stops working. Answers the new ids. */
export async function inviteTenants(ctx, lease, tenants) {
  const expiresAt = addDays(ctx.now, INVITE_DAYS);
  const invites = tenants.map(({ id, email }) => ({
    id: randomUUID(),
    leaseId: lease.id,
    partyId: id,
    email,
    expiresAt,
  }));
  const ids = invites.map(({ id }) => id);
  await ctx.db.run(sql`delete from invites where party_id = any(${tenants.map(({ id }) => id)})`);
  await ctx.db.insertMany('invites', invites);
  await queueJobs(ctx, 'mailInvite', ids);
  return ids;
}

/** Invites one tenant, for the first time or again, at the address given. */
export async function inviteTenant(ctx, { leaseId, partyId, email }) {
  const lease = await lockLease(ctx, leaseId);
  const tenant = found(
    lease.tenants.find(({ id }) => id === partyId),
    'tenant',
  );
  if (lease.status === 'draft')
    throw refused('not_sent', 'Send the lease, which invites its tenants.');
  if (tenant.userId) throw refused('already_joined', `${tenant.name} has already joined.`);
  if (
    email === ctx.user.email ||
    lease.tenants.some((other) => other !== tenant && other.email === email)
  ) {
    throw refused(
      'email_in_use',
      'Someone else on this lease has that address. Each person needs their own.',
      'email',
    );
  }
  await ctx.db.update('leaseTenants', partyId, { email });
  const [id] = await inviteTenants(ctx, lease, [{ id: partyId, email }]);
  return getInvite(ctx, id);
}

const ownInvites = ({ user }) =>
  sql`select i.* from invites i join leases l on l.id = i.lease_id where l.owner_id = ${user.id}`;

export const getInvite = async (ctx, id) =>
  found(await ctx.db.first(sql`${ownInvites(ctx)} and i.id = ${id}`), 'invite');

export const listInvites = (ctx, { limit, cursor, ...filters }) =>
  pageOf(ctx.db, sql`${ownInvites(ctx)} ${matching('i', filters)}`, NEWEST_FIRST, {
    limit,
    cursor,
  });

/** The code is drawn here, as it is mailed, so that it is never stored readable. */
export async function mailInvite(ctx, id) {
  const code = randomCode(CODE_LETTERS, 8);
  const invite = await ctx.db.first(sql`
    update invites set code_hash = ${sha256(code)}
    where id = ${id} and accepted_at is null and expires_at > ${ctx.now}
    returning lease_id, email`);
  const [lease] = invite ? await leasesWithIds(ctx, [invite.leaseId]) : [];
  if (!lease) return;
  const leaseName = lease.previousLeaseId ? 'lease renewal' : 'lease';
  const purpose =
    lease.status === 'sent'
      ? `read and sign your ${leaseName}`
      : 'see your lease, pay rent and report repairs';
  await sendEmail(ctx, {
    to: invite.email,
    subject: `Your lease for ${placeName(lease)}`,
    text: [
      `${landlordNameOf(lease)} invites you to ${purpose} for ${placeName(lease)} in Gablebook, which is free.`,
      `${ctx.settings.publicUrl}/invite/${code}`,
      `Sign in with this e-mail address. Your invite code is ${code}. It works once, for ${INVITE_DAYS} days.`,
    ].join('\n\n'),
  });
}
