import { NOTIFICATION_TOPICS } from '@gablebook/rules/notifications.js';

/** Returns `{email, push}` for every topic: `changes` over `stored`, and true where both are silent. */
export const resolvePreferences = (stored, changes = {}) =>
  Object.fromEntries(
    NOTIFICATION_TOPICS.map((topic) => [
      topic,
      { email: true, push: true, ...stored[topic], ...changes[topic] },
    ]),
  );
