import { pathToFileURL } from 'node:url';
import { smtpMailer } from './smtp.js';

/** Production's providers: SMTP, and whatever the operator's own module exports. */
export async function loadProviders(settings) {
  const own = settings.providersModule ? await import(pathToFileURL(settings.providersModule)) : {};
  return {
    notifier: { sendEmail: smtpMailer(settings), sendPush: own.sendPush },
    paymentGateway: own.paymentGateway,
    screeningProvider: own.screeningProvider,
    creditReporter: own.creditReporter,
  };
}
