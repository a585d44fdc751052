/**
 * The Notifier interface.
 *
 * - `sendEmail({to, subject, text})` resolves once the mail server accepts the message.
 * - `sendPush({to, token, platform, subject, text, data})` is optional, and sends to one device of
 *   the account `to`. `token` is an APNs token when `platform` is `ios`, and an FCM token when it
 *   is `android`. The app reads `data` from the payload's top-level `body` key on APNs, and from
 *   the JSON string `data.body` on FCM, whose channel id is `default`. It resolves to
 *   `{isTokenInvalid: true}` when the service reports that the token is no longer registered.
 *
 * A call that throws is retried later.
 */
import { callProvider } from './calls.js';

export const sendEmail = (ctx, mail) =>
  callProvider(ctx, () => ctx.providers.notifier.sendEmail(mail));

export const sendPush = (ctx, push) =>
  callProvider(ctx, () => ctx.providers.notifier.sendPush(push));
