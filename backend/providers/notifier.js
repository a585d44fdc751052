/**
 * The Notifier interface.
 *
 * - `sendEmail({to, subject, text})` resolves once the mail is accepted.
 * - `sendPush`, where push is set up, does the same for one of a user's devices.
 *
 * Either may throw, and is then tried again later.
 */
import { callProvider } from './calls.js';

export const sendEmail = (ctx, mail) =>
  callProvider(ctx, () => ctx.providers.notifier.sendEmail(mail));
