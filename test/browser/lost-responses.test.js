// The server commits a write, but its response never reaches the app.
import { rentedUnit } from '../support/rentals.js';
import { createRentalWithTicket } from '../support/work-orders.js';
import {
  dropNextResponse,
  fillFields,
  getField,
  getText,
  openAs,
  pressButton,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverTime: '2027-03-01' });

async function submitExpectingError(page, expectedMessage) {
  await pressButton(page, 'Save charge');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(expectedMessage);
}

/** Saves a $120 charge and drops the response. Returns a function that lists the saved amounts. */
async function saveChargeWithLostResponse(page, server) {
  const { landlord, lease, charged } = await rentedUnit(server);
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Add charge');
  await fillFields(page, { Amount: '120' });
  await dropNextResponse(page, '**/api/charges');
  await submitExpectingError(page, "can't be reached");
  return async () => (await charged('other')).map(([, amountCents]) => amountCents).sort();
}

test('a retry after a restart saves nothing more, and says so', async ({ page, server }) => {
  const listAmounts = await saveChargeWithLostResponse(page, server);
  await page.reload();
  await pressButton(page, 'Add charge');
  await expect(getText(page, 'We kept what you had typed.')).toBeVisible();
  await submitSheet(page, 'Save charge');

  await expect(getText(page, 'Your earlier try had gone through')).toBeVisible();
  expect(await listAmounts()).toEqual([12_000]);
});

test('a rate-limited retry in between does not cause a duplicate', async ({ page, server }) => {
  const listAmounts = await saveChargeWithLostResponse(page, server);
  const error = { code: 'too_fast', message: 'Too many tries.' };
  await page.route('**/api/charges', (route) => route.fulfill({ status: 429, json: { error } }), {
    times: 1,
  });
  await submitExpectingError(page, error.message);
  await submitSheet(page, 'Save charge');

  expect(await listAmounts()).toEqual([12_000]);
});

test('an edited retry is saved only after a warning about the first', async ({ page, server }) => {
  const listAmounts = await saveChargeWithLostResponse(page, server);
  await fillFields(page, { Amount: '150' });
  await submitExpectingError(page, 'already saved');
  expect(await listAmounts()).toEqual([12_000]);

  await submitSheet(page, 'Save charge');
  expect(await listAmounts()).toEqual([12_000, 15_000]);
});

test('after the draft is discarded, an identical charge is a new one', async ({ page, server }) => {
  const listAmounts = await saveChargeWithLostResponse(page, server);
  await page.reload();
  await pressButton(page, 'Add charge');
  await pressButton(page, 'Discard');
  await expect(getField(page, 'Amount')).toHaveValue('');
  await fillFields(page, { Amount: '120' });
  await submitSheet(page, 'Save charge');

  expect(await listAmounts()).toEqual([12_000, 12_000]);
});

test('a form sent with only its presets is not saved again when reopened', async ({
  page,
  server,
}) => {
  const { landlord, path, charged } = await createRentalWithTicket(server);
  await landlord.post(`${path}/costs`, { description: 'Service call', amountCents: 9500 });
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Bill tenant');
  // The refetch fails too, so the screen still offers the bill.
  await page.route(`**/api${path}`, (route) => route.abort());
  await dropNextResponse(page, `**/api${path}/charge`);
  await pressButton(page, 'Add to their ledger');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText("can't be reached");
  await pressButton(page, 'Close');

  await pressButton(page, 'Bill tenant');
  await submitSheet(page, 'Add to their ledger');

  expect(await charged('other')).toHaveLength(1);
});
