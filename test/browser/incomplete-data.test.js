// A screen is used while part of its data is still loading, has failed to load, or is malformed.
import { rentedUnit, vacantUnit } from '../support/rentals.js';
import {
  getField,
  getText,
  holdRequests,
  openAs,
  openTab,
  pressButton,
  pressRow,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const PROPERTY_LIST_PATTERN = /\/api\/properties\?/;

const failNextRequest = (page, urlPattern) =>
  page.route(urlPattern, (route) => route.abort(), { times: 1 });

test('a filter opened before its options have loaded shows them on arrival', async ({
  page,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  const heldRequests = await holdRequests(page, PROPERTY_LIST_PATTERN);
  await openAs(page, server, landlord, '/reports');
  await pressButton(page, 'Property: All properties');
  await expect(page.getByRole('radio', { name: 'All properties' })).toBeVisible();

  heldRequests.release();

  await expect(page.getByRole('radio', { name: 'Alder Court' })).toBeVisible();
});

test('a filter whose options failed to load offers a retry', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await failNextRequest(page, PROPERTY_LIST_PATTERN);
  await openAs(page, server, landlord, '/reports');
  await pressButton(page, 'Property: All properties');

  await pressButton(page.getByRole('dialog'), 'Try again');

  await expect(page.getByRole('radio', { name: 'Alder Court' })).toBeVisible();
});

test('a picker whose options failed to load offers a retry', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await failNextRequest(page, /\/api\/units\?/);
  await openAs(page, server, landlord, '/work-orders/new');

  await pressButton(page, 'Retry');

  await expect(getField(page, 'Unit')).toContainText('2B');
});

test('the expense form waits for the properties that failed to load', async ({ page, server }) => {
  const { landlord, property } = await vacantUnit(server);
  await page.route(PROPERTY_LIST_PATTERN, (route) => route.abort());
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Add expense');
  const retryButton = page.getByRole('dialog').getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.unroute(PROPERTY_LIST_PATTERN);

  await retryButton.click();

  await expect(getField(page, 'Property')).toHaveValue(property.id);
});

test('a deposit cannot be settled before its statement has loaded', async ({ page, server }) => {
  const { landlord, lease } = await rentedUnit(server, {
    depositCents: 100_000,
    depositHeld: true,
  });
  await server.travelTo('2027-03-01');
  await holdRequests(page, '**/deposit-settlement/preview');
  await openAs(page, server, landlord, `/ledger/${lease.id}`);

  await pressRow(page, 'Settle deposit');

  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Settle deposit' }),
  ).toBeHidden();
});

test('the tabs keep working after a screen has crashed', async ({
  page,
  server,
  browserErrors,
}) => {
  const { landlord } = await vacantUnit(server);
  await page.route('**/api/home', (route) => route.fulfill({ json: { propertyCount: 1 } }));
  await openAs(page, server, landlord, '/home');
  await expect(getText(page, 'Something went wrong')).toBeVisible();

  await openTab(page, 'Properties');

  await expect(page.getByRole('link', { name: 'Alder Court' })).toBeVisible();
  expect(browserErrors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
