import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { servicesSetUp } from '../../providers/calls.js';
import { getDeletionDueAt } from './deletion.js';
import { resolvePreferences } from './preferences.js';

export const userWithEmail = ({ db, now }, email) =>
  db.first(sql`
    insert into users (email, created_at) values (${email}, ${now})
    on conflict (email) do update set email = excluded.email
    returning *`);

export const presentUser = (ctx, user) => ({
  ...user,
  deletionDueAt: getDeletionDueAt(user),
  notificationPreferences: resolvePreferences(user.notificationPreferences),
  services: servicesSetUp(ctx.providers),
});

export async function changeProfile(ctx, changes) {
  const { db } = ctx;
  const userQuery = sql`select * from users where id = ${ctx.user.id}`;
  const { role, notificationPreferences } = await db.first(sql`${userQuery} for no key update`);
  if (changes.role && role && role !== changes.role) {
    throw refused(
      'role_chosen',
      "This is a tenant's account. Use another e-mail address to be a landlord.",
    );
  }
  await db.update('users', ctx.user.id, {
    ...changes,
    notificationPreferences: resolvePreferences(
      notificationPreferences,
      changes.notificationPreferences,
    ),
  });
  return presentUser(ctx, await db.first(userQuery));
}

/** Reads the row again, because a deletion request may have committed since `ctx.user` was loaded. */
export async function assertNoPendingDeletion({ db, user }) {
  const { deletionRequestedAt } = await db.first(
    sql`select deletion_requested_at from users where id = ${user.id}`,
  );
  if (deletionRequestedAt) {
    throw refused(
      'deletion_pending',
      'You have asked for your data to be deleted. Withdraw that in Settings first.',
    );
  }
}
