import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { booked, rentedUnit, vacantUnit } from '../support/rentals.js';
import {
  attachPdf,
  attachPhoto,
  downloadFile,
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  openTab,
  pressButton,
  selectFilter,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverTime: '2027-03-01' });

/** Books $1,000 of rent and a $300 repair in March, and $84.50 of supplies in February. */
async function createBooks(server) {
  const rental = await rentedUnit(server);
  await rental.receive(100_000);
  const addExpense = (fields) =>
    rental.landlord.post('/transactions', { type: 'expense', ...fields });
  await addExpense({ category: 'supplies', amountCents: 8_450, date: '2027-02-10', note: 'Paint' });
  const repair = await addExpense({
    category: 'repairs',
    amountCents: 30_000,
    date: '2027-03-01',
    note: 'Water heater',
    propertyId: rental.property.id,
  });
  return { ...rental, repair };
}

const getEntryRows = (page) => page.getByRole('main').getByRole('link');

test('a new expense is listed with its receipt photo', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Add your first expense');
  await fillFields(page, { Amount: '1,234.5', Note: 'Roof patch' });
  await getField(page, 'Category').selectOption('Repairs');
  await attachPhoto(page);
  await pressButton(page, 'Save expense');
  await followLink(page, /Roof patch.*-\$1,234\.50/);

  await expect(page.getByRole('main')).toContainText('DateMar 1, 2027PropertyAlder Court');
  await expect(page.getByRole('img', { name: 'Receipt' })).toBeVisible();
});

test('manual income is booked as income', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Add expense');
  await page.getByRole('radio', { name: 'Income' }).click();
  await fillFields(page, { Amount: '45' });
  await getField(page, 'Category').selectOption('Other income');
  await pressButton(page, 'Save income');

  await expect(page.getByRole('main')).toContainText('Income$45.00');
  expect(await booked(landlord, { type: 'income' })).toEqual({ other_income: 4500 });
});

test('a PDF receipt added in an edit is shown on the entry', async ({ page, server }) => {
  const { landlord, repair } = await createBooks(server);
  await openAs(page, server, landlord, `/accounting/${repair.id}`);
  await pressButton(page, 'Add a receipt');
  await attachPdf(page, 'Invoice 1042');
  await pressButton(page, 'Save expense');

  await expect(page.frameLocator('iframe').locator('canvas')).toHaveText('Invoice 1042');
});

test('the totals show an edit and a deletion on returning to the list', async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, '/accounting');
  await followLink(page, /Water heater/);
  await pressButton(page, 'Edit expense');
  await fillFields(page, { Amount: '250' });
  await pressButton(page, 'Save expense');
  await pressButton(page, 'Back');
  await expect(page.getByRole('main')).toContainText('Net income$665.50');

  await followLink(page, /Paint/);
  await pressButton(page, 'Delete entry');
  await pressButton(page.getByRole('dialog'), 'Delete entry');
  await expect(page.getByRole('main')).toContainText('Net income$750.00');
});

test('filters narrow the list and survive a reload', async ({ page, server }) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, '/accounting');
  await selectFilter(page, 'Type', 'Expenses');
  await expect(getEntryRows(page)).toHaveText([/Water heater/, /Paint/]);
  await selectFilter(page, 'Property', 'No property');
  await selectFilter(page, 'Dates', 'Last month');
  await selectFilter(page, 'Category', 'Supplies');
  await expect(page).toHaveURL(/category=supplies/);
  await page.reload();

  await expect(getEntryRows(page)).toHaveText([/Paint/]);
  await expect(page.getByRole('main')).toContainText(/Last month.*No property.*Expenses.*Supplies/);
});

test('clearing the filters empties the search box', async ({ page, server }) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, '/accounting');
  await page.getByRole('searchbox').fill('heater paint');
  await pressButton(page, 'Clear filters');

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(getEntryRows(page)).toHaveCount(3);
});

test('a report figure opens its entries without an earlier search, and Back returns to the report', async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, server, landlord, '/accounting?search=paint');
  await openTab(page, 'Reports');
  await page.getByRole('tab', { name: 'Income' }).click();
  await page.getByRole('link', { name: '384.50' }).last().click();
  await expect(getEntryRows(page)).toHaveText([/Water heater/, /Paint/]);
  await expect(page.getByRole('main')).toContainText('Expenses$384.50');
  await expect(page.getByRole('searchbox')).toHaveValue('');

  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Income', selected: true })).toBeVisible();
});

test('the CSV has the filtered entries', async ({ page, server }) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, '/accounting?search=heater');
  const { text: csv } = await downloadFile(page, 'Export CSV');

  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining('Water heater')]);
});

test("a payment's entry links to its ledger and offers no edit", async ({ page, server }) => {
  const { landlord, lease } = await createBooks(server);
  await openAs(page, server, landlord, '/accounting');
  await followLink(page, /Sam Ferreira/);
  await expect(getText(page, 'A payment booked this entry')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
  await followLink(page, /Ledger of Sam Ferreira/);

  await expect(page).toHaveURL(`/ledger/${lease.id}`);
});

test('an entry has the same date on a device in Honolulu and in Tokyo', async ({
  openPage,
  server,
}) => {
  const { landlord, repair } = await createBooks(server);
  for (const timezoneId of ['Pacific/Honolulu', 'Asia/Tokyo']) {
    const page = await openPage({ timezoneId });
    await openAs(page, server, landlord, `/accounting/${repair.id}`);
    await expect(getText(page, 'Mar 1, 2027')).toBeVisible();
  }
});
