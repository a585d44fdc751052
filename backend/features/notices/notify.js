import { randomUUID } from 'node:crypto';
import { queueJobs } from '../../jobs/queue.js';

/**
 * Tells users something, in the app's inbox and through the Notifier. Each notice is
 * `{userIds, topic, subject, text, link}`. `link` is the path of the screen that it opens, and
 * `topic` is `payments`, `reminders`, `leases`, `workOrders`, `messages` or `applications`.
 * With `alreadyMailed`, the caller sends its own mail.
 */
export async function notify(ctx, ...notices) {
  const rows = notices.flatMap(({ userIds, topic, subject, text, link, alreadyMailed }) =>
    userIds.map((userId) => ({
      id: randomUUID(),
      userId,
      topic,
      subject,
      text,
      link,
      createdAt: ctx.now,
      mailedAt: alreadyMailed ? ctx.now : null,
    })),
  );
  await ctx.db.insertMany('notices', rows);
  await queueJobs(
    ctx,
    'mailNotice',
    rows.map(({ id }) => id),
  );
}
