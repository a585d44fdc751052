import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './wait-until.js';

export const SMTP_PASSWORD = 'smtp p@ss/word';

function decodeQuotedPrintable(encoded) {
  const bytes = encoded
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (match, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

function parseMessage(source, { mailFrom, rcptTo }) {
  const bodyIndex = source.indexOf('\r\n\r\n');
  return {
    from: mailFrom.address,
    recipients: rcptTo.map(({ address }) => address),
    headers: source.slice(0, bodyIndex),
    text: decodeQuotedPrintable(source.slice(bodyIndex)).trim(),
  };
}

/**
 * Starts an SMTP server on loopback that requires a password and collects `messages`. Set `mode`
 * to `reject` or `hang` to fail the RCPT command, or to `unavailable` to fail the greeting.
 */
export async function startSmtpServer() {
  const smtp = { mode: 'accept', messages: [] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      const error = Object.assign(new Error('Service unavailable'), { responseCode: 421 });
      callback(smtp.mode === 'unavailable' ? error : null);
    },
    onAuth({ username, password }, session, callback) {
      if (password === SMTP_PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid username or password'));
    },
    onRcptTo({ address }, session, callback) {
      if (smtp.mode === 'accept') callback();
      if (smtp.mode === 'reject') callback(new Error(`Mailbox <${address}> is unavailable`));
    },
    async onData(stream, { envelope }, callback) {
      try {
        smtp.messages.push(parseMessage(await readText(stream), envelope));
        callback();
      } catch (error) {
        // The stream fails when a client process is killed in the middle of a message.
        callback(error);
      }
    },
  });
  // Killing a client process resets its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const findMessages = (recipient, pattern = /^/) =>
    smtp.messages.filter(
      ({ recipients, text }) => recipients.includes(recipient) && pattern.test(text),
    );
  const { port } = server.server.address();
  return Object.assign(smtp, {
    url: `smtp://gablebook:${encodeURIComponent(SMTP_PASSWORD)}@127.0.0.1:${port}`,
    findMessages,
    waitForMessage: (recipient, pattern) =>
      waitUntil(`mail to ${recipient} arrives`, () => findMessages(recipient, pattern).at(-1)),
    countConnections: () => server.connections.size,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
