import { joinAsLandlord } from '../../dev/acting/steps.js';
import { DANA, booked, rentedUnit } from '../support/rentals.js';
import {
  fillFields,
  followLink,
  getText,
  openAs,
  pressButton,
  pressRow,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Creates a lease with $1,000 of rent and a $50 late fee open on March 7. */
async function createLateRental(server) {
  const rental = await rentedUnit(server);
  await server.travelTo('2027-03-07');
  return rental;
}

test('on day 7 the ledger has one late fee of $50.00', async ({ page, server }) => {
  const { landlord, lease, charged } = await createLateRental(server);
  await openAs(page, server, landlord, `/ledger/${lease.id}`);

  await expect(page.getByRole('main')).toContainText('$1,050.00March rent$1,000.00Late fee$50.00');
  expect(await charged('late_fee')).toEqual([['2027-03-07', 5000]]);
});

test('paying more than the balance shows an error and creates no payment', async ({
  page,
  server,
}) => {
  const { tenant, ledger } = await createLateRental(server);
  await openAs(page, server, tenant);
  await followLink(page, 'Pay rent');
  await fillFields(page, { Amount: '1,100' });
  await pressButton(page, 'Pay $1,100.00');

  await expect(page.getByRole('alert')).toContainText(/cannot exceed balance/i);
  expect((await ledger()).payments).toEqual([]);
});

test('a confirmed payment pays the charges and books the income', async ({ page, server }) => {
  const { landlord, tenant, ledger } = await createLateRental(server);
  await server.setProviders({ payments: 'hold' });
  await openAs(page, server, tenant);
  await followLink(page, 'Pay rent');
  await pressButton(page, 'Pay $1,050.00');
  await expect(getText(page, 'Payment started')).toBeVisible();

  await server.gatewayReports((await ledger()).payments[0], 'succeeded');
  await expect(getText(page, 'Payment received')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getText(page, 'Paid up')).toBeVisible();
  expect(await booked(landlord)).toEqual({ rent: 100_000, late_fee: 5000 });
});

test("a card added on the gateway's page is used for the payment", async ({ page, server }) => {
  const { tenant, lease, ledger } = await createLateRental(server);
  await openAs(page, server, tenant, `/pay/${lease.id}`);
  await fillFields(page, { Amount: '600' });
  await pressButton(page, 'Add card');
  await pressButton(page, 'Add a test card');
  await pressButton(page, 'Pay $600.00');

  await expect(getText(page, 'Payment received')).toBeVisible();
  expect((await ledger()).payments).toMatchObject([{ method: 'card', amountCents: 60_000 }]);
});

test('a landlord adds a payout account in Settings', async ({ page, server }) => {
  await openAs(page, server, await joinAsLandlord(server, DANA), '/settings');
  await pressRow(page, 'Add a payout account');
  await pressButton(page, 'Add a test payout account');

  await expect(getText(page, 'Online rent goes here')).toBeVisible();
});

test('a manual charge due today raises the balance', async ({ page, server }) => {
  const { landlord, lease } = await createLateRental(server);
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Add charge');
  await fillFields(page, { Amount: '120', 'Due date': '2027-03-07', 'What it is for': 'Lost key' });
  await pressButton(page, 'Save charge');

  await expect(page.getByRole('main')).toContainText(/\$1,170\.00.*Lost key\$120\.00/);
});

test('an offline payment is applied only to the selected charges', async ({ page, server }) => {
  const { landlord, lease } = await createLateRental(server);
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '50', Note: 'Check 1042' });
  await page.getByRole('checkbox', { name: 'March rent' }).click();
  await pressButton(page, 'Save payment');

  await expect(getText(page, 'Check 1042')).toBeVisible();
  expect(await booked(landlord)).toEqual({ late_fee: 5000 });
});

test('a failed payment leads back to Pay Rent', async ({ page, server }) => {
  const { tenant, pay } = await rentedUnit(server);
  await server.travelTo('2027-03-01');
  await server.setProviders({ payments: 'fail' });
  const payment = await pay(100_000);
  await server.finishWork();
  await openAs(page, server, tenant, `/payments/${payment.id}`);

  await followLink(page, 'Try again');

  await expect(page.getByRole('button', { name: 'Pay $1,000.00' })).toBeVisible();
});
