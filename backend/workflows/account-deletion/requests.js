import { lockTenantLandlords } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { presentUser } from '../../features/accounts/users.js';
import { cancelEnrollments } from '../../features/credit/enrollments.js';
import { disableAutopays } from '../../features/payments/autopay.js';
import { signedOut } from '../../http/refusals.js';
import { queueJobs } from '../../jobs/queue.js';

/** A repeated request keeps the date of the first. */
export async function requestDeletion(ctx) {
  const userId = ctx.user.id;
  await lockTenantLandlords(ctx.db, userId);
  await disableAutopays(ctx, { tenantId: userId });
  await cancelEnrollments(ctx, { tenantId: userId });
  if (!ctx.user.deletionRequestedAt) await queueJobs(ctx, 'mailDeletionConfirmation', [userId]);
  return setDeletionRequestedAt(ctx, sql`coalesce(deletion_requested_at, ${ctx.now})`);
}

export const withdrawDeletion = (ctx) => setDeletionRequestedAt(ctx, null);

async function setDeletionRequestedAt(ctx, value) {
  const user = await ctx.db.first(sql`
    update users set deletion_requested_at = ${value}
    where id = ${ctx.user.id} and email is not null returning *`);
  // The account was removed while this request waited for its lock.
  if (!user) throw signedOut();
  return presentUser(ctx, user);
}
