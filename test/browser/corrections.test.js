import { booked, rentedUnit } from '../support/rentals.js';
import { fillFields, getText, openAs, pressButton, pressRow } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getRow = (page, name) => page.getByRole('button', { name });

/** Opens the ledger on March 9, after a check for `checkCents` was recorded on March 2. */
async function openLedger(page, server, checkCents) {
  const rental = await rentedUnit(server);
  await server.travelTo('2027-03-02');
  await rental.receive(checkCents, { note: 'Check 1042' });
  await server.travelTo('2027-03-09');
  await openAs(page, server, rental.landlord, `/ledger/${rental.lease.id}`);
  return rental;
}

test('a bounced check stays in the history, and raises the running balance', async ({
  page,
  server,
}) => {
  await openLedger(page, server, 100_000);
  await pressRow(page, 'Check 1042');
  await pressRow(page, 'Mark as bounced');
  await pressButton(page, 'Mark as bounced');

  await expect(getRow(page, 'Check 1042')).toContainText('Bounced Mar 9-$1,000.00Balance $0.00');
  await expect(getRow(page, 'Check bounced')).toContainText('Balance $1,000.00');
  await expect(getRow(page, 'Late fee')).toContainText('Balance $1,050.00');
});

test('a mistyped payment is undone, and leaves the books', async ({ page, server }) => {
  const { landlord } = await openLedger(page, server, 100_000);
  await pressRow(page, 'Check 1042');
  await pressRow(page, 'Undo payment');
  await pressButton(page, 'Undo payment');

  await expect(getRow(page, 'Check 1042')).toContainText('Undone Mar 9');
  expect(await booked(landlord)).toEqual({});
});

test('a voided fee stays in the history with its reason', async ({ page, server }) => {
  await openLedger(page, server, 60_000);
  await pressRow(page, 'Late fee');
  await pressRow(page, 'Void charge');
  await pressButton(page, 'Void charge');

  await expect(getRow(page, 'Late fee')).toContainText('Voided by the landlord');
});

test('a credit over the unpaid rest is refused, and is saved once corrected', async ({
  page,
  server,
}) => {
  await openLedger(page, server, 60_000);
  await pressRow(page, 'March rent');
  await pressRow(page, 'Give a credit');
  await fillFields(page, { Amount: '500', Reason: 'Painted the hall' });
  await pressButton(page, 'Save credit');
  await expect(page.getByRole('alert')).toContainText('at most the $400.00');

  await fillFields(page, { Amount: '400' });
  await pressButton(page, 'Save credit');
  await expect(getRow(page, 'Painted the hall')).toContainText('-$400.00Balance $50.00');
});

test('a tenant pays the next rent early, together with an open fee', async ({ page, server }) => {
  const { tenant, receive } = await rentedUnit(server);
  await server.travelTo('2027-03-25');
  await receive(100_000);
  await openAs(page, server, tenant);
  await pressButton(page, 'Pay next rent early');
  await pressButton(page, 'Pay $1,050.00');

  await expect(getText(page, 'Payment received')).toBeVisible();
});
