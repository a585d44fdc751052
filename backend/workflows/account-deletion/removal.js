import { lockTenantLandlords } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { anonymizeUser, selectUsersDueForDeletion } from '../../features/accounts/deletion.js';
import { deleteUserApplications } from '../../features/applications/deletion.js';
import { deleteUserMessages } from '../../features/messages/deletion.js';
import { runInLandlordBatches } from '../../jobs/batches.js';
import { closePortfolio } from './landlord.js';
import { unlinkTenant } from './tenant.js';
import { deleteWorkOrderContent } from './work-orders.js';

/** A step of the scheduled run. Each account has its own transaction, under its own lock. */
export async function removeDueAccounts(ctx) {
  const users = await ctx.db.all(selectUsersDueForDeletion(ctx.now));
  const rows = users.map(({ id }) => ({ id, ownerId: id }));
  await runInLandlordBatches(ctx, rows, (tx, [userId]) => removeAccount(tx, userId));
}

async function removeAccount(ctx, userId) {
  const { db, now } = ctx;
  await lockTenantLandlords(db, userId);
  const user = await db.first(sql`${selectUsersDueForDeletion(now)} and id = ${userId} for update`);
  if (!user) return;
  await deleteStoredResponses(ctx, user);
  await deleteUserApplications(ctx, user);
  await deleteUserMessages(ctx, userId);
  await deleteWorkOrderContent(ctx, userId);
  if (user.role === 'landlord') await closePortfolio(ctx, user);
  // A landlord's address may be on someone else's lease too, so this runs for every role.
  await unlinkTenant(ctx, user);
  await deletePaymentMethods(ctx, userId);
  await deleteUnattachedFiles(ctx, userId);
  await db.run(sql`delete from notices where user_id = ${userId}`);
  await anonymizeUser(ctx, user);
}

/** The idempotent responses stored for the other parties of a lease hold copies of the user's data. */
const deleteStoredResponses = ({ db }, { id, email }) =>
  db.run(sql`
    with shared_leases as (
      select id from leases where owner_id = ${id}
      union select lease_id from lease_tenants where user_id = ${id} or email = ${email}
    ), parties as (
      select owner_id as id from leases where id in (select id from shared_leases)
      union select user_id from lease_tenants where lease_id in (select id from shared_leases)
      union select ${id}::uuid
    )
    delete from stored_answers
    where user_id in (select id from parties)
      and (user_id = ${id} or strpos(body::text, ${id}) > 0 or strpos(body::text, ${email}) > 0)`);

/** A pending payment keeps its references, since the gateway call may still have to be retried. */
async function deletePaymentMethods({ db }, userId) {
  await db.run(sql`delete from payment_methods where user_id = ${userId}`);
  await db.run(sql`
    update payments set payout_ref = null
    where owner_id = ${userId} and payout_ref is not null and status <> 'pending'`);
  await db.run(sql`
    update payments set payment_method_ref = null, method_label = null
    where payer_id = ${userId} and status <> 'pending'`);
}

const deleteUnattachedFiles = ({ db }, userId) =>
  db.run(sql`
    delete from media m
    where uploader_id = ${userId} and not exists (select from attachments where media_id = m.id)`);
