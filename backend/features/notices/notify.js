import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { queueJobs } from '../../jobs/queue.js';
import { createPushDeliveries } from './push.js';

/**
 * Adds each notice to its users' inboxes, and queues its e-mail and push. A notice has:
 *
 * - `userIds`, `subject`, `text`.
 * - `topic`: one of `NOTIFICATION_TOPICS`, which the user's preferences are keyed on.
 * - `link`: the path of the screen that it opens.
 * - `alreadyMailed` (optional): the caller sends its own e-mail.
 * - `quietHoursPropertyId` (optional): holds the push until morning in that property's time zone.
 */
export async function notify(ctx, ...notices) {
  const activeUserIds = await filterActiveUserIds(
    ctx,
    notices.flatMap(({ userIds }) => userIds),
  );
  const copies = notices.flatMap((notice) =>
    notice.userIds
      .filter((userId) => activeUserIds.has(userId))
      .map((userId) => ({ ...notice, id: randomUUID(), userId })),
  );
  if (copies.length === 0) return;
  const rows = copies.map(({ id, userId, topic, subject, text, link, alreadyMailed }) => ({
    id,
    userId,
    topic,
    subject,
    text,
    link,
    createdAt: ctx.now,
    mailedAt: alreadyMailed ? ctx.now : null,
  }));
  await ctx.db.insertMany('notices', rows);
  const unmailedIds = rows.filter(({ mailedAt }) => !mailedAt).map(({ id }) => id);
  await queueJobs(ctx, 'mailNotice', unmailedIds);
  if (ctx.providers.notifier.sendPush) await createPushDeliveries(ctx, copies);
}

/** Returns the subset of `userIds` whose accounts are not deleted. */
async function filterActiveUserIds({ db }, userIds) {
  if (userIds.length === 0) return new Set();
  const users = await db.all(
    sql`select id from users where id = any(${userIds}) and email is not null`,
  );
  return new Set(users.map(({ id }) => id));
}
