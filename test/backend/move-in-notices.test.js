import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRental } from '../support/rent-options.js';

async function findMailText(server, subjectPrefix) {
  const mails = await server.mailTo();
  return mails.find(({ subject }) => subject.startsWith(subjectPrefix)).text;
}

test('the first reminder counts a deposit that is due on the same day', async (t) => {
  const { server } = await createRental(t, { depositCents: 80_000 });
  await server.travelTo('2027-02-26');
  assert.match(await findMailText(server, 'Rent of'), /In all, \$1,800\.00 is due/);
});

test('a lease signed after its start tells the other party what is due', async (t) => {
  const { server } = await createRental(t, { startOn: '2027-02-15', depositCents: 80_000 });
  assert.match(await findMailText(server, 'Everyone has signed'), /\$1,300\.00 is now due/);
});
