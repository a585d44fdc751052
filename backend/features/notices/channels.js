import { sql } from '../../db/sql.js';
import { resolvePreferences } from '../accounts/preferences.js';

/** Returns a map from each of `userIds` to the channels on which a notice of `topic` reaches them. */
export async function loadChannelsByUser({ db, providers }, userIds, topic) {
  const users = await db.all(sql`
    select id, notification_preferences,
      exists (select from devices where user_id = u.id and push_token is not null) as has_push_token
    from users u where id = any(${userIds}) and email is not null`);
  const listChannels = ({ notificationPreferences, hasPushToken }) => {
    const { email, push } = resolvePreferences(notificationPreferences)[topic];
    const canPush = hasPushToken && providers.notifier.sendPush;
    return [email && 'email', push && canPush && 'push'].filter(Boolean);
  };
  return new Map(users.map((user) => [user.id, listChannels(user)]));
}
