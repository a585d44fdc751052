// The server's data changes after a screen has loaded it, or after a draft was stored.
import { createListedUnit } from '../support/listings.js';
import { ALDER_COURT, addUnit, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import {
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  pressButton,
  pressRow,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverTime: '2027-03-01' });

test('Pay Rent is preset to the current balance, not the one that Home showed', async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  const methodsResponsePromise = page.waitForResponse('**/api/payment-methods*');
  await openAs(page, server, tenant);
  await methodsResponsePromise;
  await server.travelTo('2027-03-07');

  await followLink(page, 'Pay rent');

  await expect(getField(page, 'Amount')).toHaveValue('1,050.00');
});

test("a tenant's abandoned amount is not restored for the next month's rent", async ({
  page,
  server,
}) => {
  const { tenant, lease, receive } = await rentedUnit(server);
  await openAs(page, server, tenant, `/pay/${lease.id}`);
  await fillFields(page, { Amount: '600' });
  await receive(100_000);
  await server.travelTo('2027-04-01');

  await page.reload();
  await pressRow(page, 'Pay $');

  await expect(page.getByRole('main')).toContainText('Amount$1,000.00');
});

test("a landlord's abandoned payment is not restored for the next month's rent", async ({
  page,
  server,
}) => {
  const { landlord, lease, ledger, receive } = await rentedUnit(server);
  await server.travelTo('2027-03-03');
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '600', 'Received on': '3/2/2027' });
  await receive(100_000);
  await server.travelTo('2027-04-01');

  await page.reload();
  await pressButton(page, 'Record payment');
  await submitSheet(page, 'Save payment');

  expect((await ledger()).payments).toContainEqual(
    expect.objectContaining({ amountCents: 100_000, paidOn: '2027-04-01' }),
  );
});

test('a restored payment is not limited to a charge that has since been voided', async ({
  page,
  server,
}) => {
  const { landlord, lease, ledger, charge } = await rentedUnit(server);
  const keyCharge = await charge(5000, { note: 'Lost key' });
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Record payment');
  await page.getByRole('checkbox', { name: 'March rent' }).click();
  await landlord.post(`/charges/${keyCharge.id}/void`);

  await page.reload();
  await pressButton(page, 'Record payment');
  await submitSheet(page, 'Save payment');

  expect((await ledger()).balanceCents).toBe(0);
});

test('a restored lease takes only its untyped amounts from the unit chosen next', async ({
  page,
  server,
}) => {
  const { landlord, property, unit } = await vacantUnit(server);
  const otherUnit = await addUnit(landlord, property, { label: '3A', rentCents: 150_000 });
  await openAs(page, server, landlord, '/leases/new');
  await getField(page, 'Unit').selectOption(unit.id);
  await fillFields(page, { Deposit: '500' });
  await page.reload();
  await expect(getField(page, 'Monthly rent')).toHaveValue('1,000.00');

  await getField(page, 'Unit').selectOption(otherUnit.id);

  await expect(getField(page, 'Monthly rent')).toHaveValue('1,500.00');
  await expect(getField(page, 'Deposit')).toHaveValue('500.00');
});

test('saving a draft lease keeps a field that another device changed', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  const path = `/leases/${(await landlord.post('/leases', usualTerms(unit))).id}`;
  await openAs(page, server, landlord, `${path}/edit`);
  await page.getByRole('radio', { name: 'None' }).click();
  await landlord.patch(path, { rentCents: 120_000 });

  await pressButton(page, 'Save and review');

  await expect(page).toHaveURL(path);
  expect(await landlord.get(path)).toMatchObject({ lateFeeValue: 0, rentCents: 120_000 });
});

test('saving a listing keeps a field that another device changed', async ({ page, server }) => {
  const { landlord, listing } = await createListedUnit(server);
  const path = `/listings/${listing.id}`;
  await openAs(page, server, landlord, `${path}/edit`);
  await fillFields(page, { Title: 'Top floor' });
  await landlord.patch(path, { rentCents: 123_400 });

  await pressButton(page, 'Save changes');

  await expect(page).toHaveURL(path);
  expect(await landlord.get(path)).toMatchObject({ title: 'Top floor', rentCents: 123_400 });
});

test("a new entry is preset to today in its property's time zone", async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  const property = await landlord.post('/properties', {
    ...ALDER_COURT,
    name: 'Kona Shores',
    state: 'HI',
  });
  await server.travelTo('2027-04-01T06:00:00Z');
  await openAs(page, server, landlord, `/accounting?propertyId=${property.id}`);

  await pressButton(page, 'Add expense');

  await expect(getField(page, 'Date')).toHaveValue('03/31/2027');
});

test("a new entry is not preset to the date of an earlier day's cached response", async ({
  openPage,
  server,
}) => {
  const page = await openPage();
  const { landlord } = await vacantUnit(server);
  await page.clock.setSystemTime('2027-03-01T16:00:00Z');
  await openAs(page, server, landlord, '/accounting');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Alder Court'));
  await page.clock.setSystemTime('2027-03-04T16:00:00Z');
  await page.route('**/api/**', (route) => route.abort());

  await page.reload();
  await pressButton(page, 'Add expense');

  await expect(getField(page, 'Date')).toHaveValue('');
});

/** Leaves unsaved edits on this device, saves `laterChanges` from another, and reopens the form. */
async function reopenAbandonedListingEdit(page, server, laterChanges) {
  const { landlord, listing } = await createListedUnit(server);
  const path = `/listings/${listing.id}`;
  await openAs(page, server, landlord, `${path}/edit`);
  await fillFields(page, { Title: 'Abandoned title', Description: 'Abandoned description' });
  await landlord.patch(path, laterChanges);
  await page.reload();
}

test('an abandoned edit is not restored over a later edit of its field', async ({
  page,
  server,
}) => {
  await reopenAbandonedListingEdit(page, server, { title: 'Later title' });

  await expect(getText(page, 'has been changed elsewhere since')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Later title');
});

test('the fields without a conflict are restored beside one that has it', async ({
  page,
  server,
}) => {
  await reopenAbandonedListingEdit(page, server, { title: 'Later title' });

  await expect(getField(page, 'Description')).toHaveValue('Abandoned description');
});

test('"Use my edit" restores a conflicting field, even after more typing and a reload', async ({
  page,
  server,
}) => {
  await reopenAbandonedListingEdit(page, server, { title: 'Later title' });
  await fillFields(page, { Description: 'More typing' });
  await page.reload();

  await pressButton(page, 'Use my edit');

  await expect(getField(page, 'Title')).toHaveValue('Abandoned title');
});

test('an abandoned edit is restored after a later edit of another field', async ({
  page,
  server,
}) => {
  await reopenAbandonedListingEdit(page, server, { rentCents: 123_400 });

  await expect(getField(page, 'Title')).toHaveValue('Abandoned title');
});
