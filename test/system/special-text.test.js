import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createSmtpSender } from '../../backend/providers/smtp.js';
import { DANA, SAM } from '../support/rentals.js';
import { startSmtpServer } from '../support/smtp-server.js';
import {
  SPECIAL_LINES,
  SPECIAL_NAME,
  createRentalWithSpecialText,
} from '../support/special-text.js';
import { startTestServer } from '../support/test-server.js';

let smtp, server, landlord;

before(async () => {
  smtp = await startSmtpServer();
  const sendBySmtp = createSmtpSender({ smtpUrl: smtp.url, mailFrom: 'rent@example.com' });
  server = await startTestServer();
  ({ landlord } = await createRentalWithSpecialText(server));
  await Promise.all((await server.mailTo()).map(sendBySmtp));
});

after(() => Promise.all([server.close(), smtp.close()]));

test("an invite arrives by SMTP with the landlord's name unchanged", () => {
  const [invite] = smtp.findMessages(SAM.email, /invites you/);
  assert.ok(invite.text.startsWith(`${SPECIAL_NAME} invites you`), invite.text);
});

test('a message arrives by SMTP with its markup, emoji and line break', () => {
  const [{ text }] = smtp.findMessages(DANA.email, /\/threads\//);
  assert.ok(text.replaceAll('\r\n', '\n').includes(SPECIAL_LINES), text);
});

test('every mail is plain text, so that no mail client renders markup', () => {
  const contentTypes = smtp.messages.map(({ headers }) => /^Content-Type: (.*)/m.exec(headers)[1]);
  assert.deepEqual([...new Set(contentTypes)], ['text/plain; charset=utf-8']);
});

for (const path of [
  '/reports/rent-roll.csv',
  '/reports/delinquency.csv',
  '/reports/income-expense.csv?by=property',
  '/transactions.csv',
  '/work-orders.csv',
]) {
  test(`${path} has a name unchanged`, async () => {
    const cells = (await landlord.get(path)).split(/,|\r\n/);
    assert.ok(cells.includes(SPECIAL_NAME), String(cells));
  });
}

test('a note with a quote, a comma and a line break is one CSV cell', async () => {
  const csv = await landlord.get('/transactions.csv');
  assert.ok(csv.includes(`,"${SPECIAL_LINES.replaceAll('"', '""')}"`), csv);
});

test("a CSV's file name has the property's name in ASCII", async () => {
  const [property] = (await landlord.get('/properties')).items;
  const { headers } = await landlord.send(
    'GET',
    `/reports/rent-roll.csv?propertyId=${property.id}`,
  );
  assert.match(
    headers['content-disposition'],
    /^attachment; filename="[\w-]*jose-obrien-b[\w.-]+"$/,
  );
});
