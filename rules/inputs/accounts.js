import * as z from 'zod';
import { NOTIFICATION_CHANNELS, NOTIFICATION_TOPICS } from '../notifications.js';
import { email, flag, line, oneOf, pastedCode } from './fields.js';

export const codeRequestInput = z.object({ email: email() });

export const signInInput = z.object({
  email: email(),
  code: pastedCode(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
  keepIn: oneOf(['cookie', 'app'])
    .default('cookie')
    .describe('Where the device credential goes: an HttpOnly cookie, or the answer.'),
});

export const profileInput = z.object({ name: line('Enter your name.') });

const notificationPreferences = z
  .partialRecord(
    oneOf(NOTIFICATION_TOPICS),
    z.partialRecord(oneOf(NOTIFICATION_CHANNELS), flag(), 'Choose email or push.'),
    'Choose a notification topic that exists.',
  )
  .describe('Such as {"reminders": {"email": false}}. Topics and channels left out are unchanged.');

export const profileChange = profileInput
  .extend({
    role: z.literal('landlord', 'Tenants join through an invite code.'),
    notificationPreferences,
  })
  .partial();

export const pushTokenInput = z.object({
  token: line('Give the device token.', 512),
  platform: oneOf(['ios', 'android']),
});
