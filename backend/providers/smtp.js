import nodemailer from 'nodemailer';

/** The Notifier's `sendEmail`, over the SMTP server named in the settings. */
export function smtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl);
  return ({ to, subject, text }) =>
    transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
}
