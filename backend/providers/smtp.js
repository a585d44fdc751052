import nodemailer from 'nodemailer';
import { getProviderTimeoutMs } from './calls.js';

const STARTUP_TIMEOUT_MS = 5000;

// By default a hanging connection stays open for ten minutes, and could deliver after the retry.
const createTransport = (url, timeoutMs) =>
  nodemailer.createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

/** Returns the Notifier's `sendEmail`, which uses the SMTP server at `settings.smtpUrl`. */
export function createSmtpSender(settings) {
  const transport = createTransport(settings.smtpUrl, getProviderTimeoutMs(settings));
  return ({ to, subject, text }) =>
    transport.sendMail({ from: settings.mailFrom, to: { name: '', address: to }, subject, text });
}

/**
 * Throws if the SMTP server permanently rejects the login. Any other failure is only logged, so
 * that a mail outage cannot prevent a restart.
 */
export async function verifySmtpLogin({ smtpUrl }, log) {
  const transport = createTransport(smtpUrl, STARTUP_TIMEOUT_MS);
  try {
    await transport.verify();
  } catch (error) {
    if (error.code === 'EAUTH' && error.responseCode >= 500) throw error;
    log.warn({ err: error }, 'SMTP_URL is unreachable; mail stays queued');
  }
}
