// The app keeps its session token in memory. A device credential, which the device keeps safe,
// gets a new token after a restart. The database holds only hashes of both.
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { prepareStatement, sql } from '../../db/sql.js';
import { signedOut } from '../../http/refusals.js';
import { randomToken, sha256 } from '../../http/secrets.js';
import { presentUser } from './users.js';

const SESSION_HOURS = 24;
/** A tenant may open the app only once a month, so a device may rest for a few. */
export const DEVICE_DAYS = 90;

export async function signInDevice(ctx, user) {
  const deviceCredential = randomToken();
  const device = await ctx.db.insert('devices', {
    userId: user.id,
    credentialHash: sha256(deviceCredential),
    expiresAt: addDays(ctx.now, DEVICE_DAYS),
  });
  return { ...(await openSession(ctx, device.id, user)), deviceCredential };
}

export async function resumeSession(ctx, deviceCredential) {
  const user = await ctx.db.first(sql`
    update devices d set expires_at = ${addDays(ctx.now, DEVICE_DAYS)}
    from users u
    where u.id = d.user_id and d.credential_hash = ${sha256(deviceCredential ?? '')} and d.expires_at > ${ctx.now}
    returning u.*, d.id as device_id`);
  if (!user) throw signedOut();
  return { ...(await openSession(ctx, user.deviceId, user)), deviceCredential };
}

async function openSession(ctx, deviceId, user) {
  const token = randomToken();
  const expiresAt = addHours(ctx.now, SESSION_HOURS);
  await ctx.db.insert('sessions', { tokenHash: sha256(token), deviceId, expiresAt });
  return { token, user: presentUser(ctx, user) };
}

// Prepared, because every request runs it. With `u.*`, a migration would invalidate the cached plan.
export const findUserByToken = ({ db, now }, token) =>
  db.first(
    prepareStatement(sql`
    select u.id, u.email, u.name, u.role, u.notification_preferences, u.created_at,
      u.deletion_requested_at, s.device_id
    from sessions s
    join devices d on d.id = s.device_id
    join users u on u.id = d.user_id
    where s.token_hash = ${sha256(token)} and s.expires_at > ${now}`),
  );

export async function signOutDevice({ db, user }) {
  await db.run(sql`delete from devices where id = ${user.deviceId}`);
}

export async function sweepSessions({ db, now }) {
  await db.run(sql`delete from sessions where expires_at <= ${now}`);
  await db.run(sql`delete from devices where expires_at <= ${now}`);
}
