import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { sql } from '../../db/sql.js';
import { sendEmail } from '../../providers/notifier.js';

// One hour short of 30 days, so that the scheduled run has removed the account by day 30.
const DELETION_DELAY_HOURS = 30 * 24 - 1;

export const getDeletionDueAt = ({ deletionRequestedAt }) =>
  deletionRequestedAt && addHours(deletionRequestedAt, DELETION_DELAY_HOURS).toISOString();

/** Returns the query for the users whose deletion is due by `now`. */
export const selectUsersDueForDeletion = (now) => sql`
  select * from users
  where deletion_requested_at <= ${subHours(now, DELETION_DELAY_HOURS)} and email is not null`;

/** Ignores notification preferences, so that a request by someone else cannot go unnoticed. */
export async function mailDeletionConfirmation(ctx, userId) {
  const user = await ctx.db.first(sql`
    select email from users
    where id = ${userId} and deletion_requested_at is not null and email is not null`);
  if (!user) return;
  await sendEmail(ctx, {
    to: user.email,
    subject: 'Your Gablebook account will be deleted',
    text: [
      'You asked for your data to be deleted. Your account will be removed in 30 days. Charges, payments and signed documents are kept, as the law requires.',
      `To keep your account, sign in before then and choose Withdraw: ${ctx.settings.publicUrl}`,
    ].join('\n\n'),
  });
}

/** Deletes the user's sign-ins and blanks their row, which stays because ledger rows reference it. */
export async function anonymizeUser({ db }, { id, email }) {
  await db.run(sql`delete from devices where user_id = ${id}`);
  await db.run(sql`delete from sign_in_codes where email = ${email}`);
  await db.update('users', id, { email: null, name: '', notificationPreferences: {} });
}
