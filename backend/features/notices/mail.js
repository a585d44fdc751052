import { sql } from '../../db/sql.js';
import { sendEmail } from '../../providers/notifier.js';
import { resolvePreferences } from '../accounts/preferences.js';

export async function mailNotice(ctx, id) {
  const notice = await ctx.db.first(sql`
    select n.topic, n.subject, n.text, n.link, u.email, u.notification_preferences
    from notices n join users u on u.id = n.user_id
    where n.id = ${id} and n.mailed_at is null and u.email is not null`);
  if (!notice || !resolvePreferences(notice.notificationPreferences)[notice.topic].email) return;
  await sendEmail(ctx, {
    to: notice.email,
    subject: notice.subject,
    text: `${notice.text}\n\nOpen it in Gablebook: ${ctx.settings.publicUrl}${notice.link}`,
  });
  await ctx.db.update('notices', id, { mailedAt: ctx.now });
}
