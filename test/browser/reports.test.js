import { joinAsLandlord } from '../../dev/acting/steps.js';
import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { DANA, addUnit, rentedUnit } from '../support/rentals.js';
import { addExpense } from '../support/reports.js';
import {
  downloadFile,
  fillFields,
  followLink,
  getPrintFrame,
  getText,
  openAs,
  openTab,
  pressButton,
  selectFilter,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const MARCH_INCOME_PATH = '/reports?report=income-expense&from=2027-03-01&to=2027-03-31';

/** On April 10: March has $1,000 of rent and a $300 repair, and April's $1,050 is past due. */
async function createBooks(server, terms) {
  const rental = await rentedUnit(server, terms);
  await server.travelTo('2027-03-01');
  await rental.receive(100_000);
  await addExpense(rental.landlord, { date: '2027-03-01', note: 'New faucet' });
  await server.travelTo('2027-04-10');
  return rental;
}

const getNetIncome = (page) => page.getByRole('link', { name: /^Net income/ }).first();

test("March's report shows net income of $700, and its CSV has both rows", async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord);
  await openTab(page, 'Reports');
  await page.getByRole('tab', { name: 'Income' }).click();
  await expect(getNetIncome(page)).toBeVisible();
  await selectFilter(page, 'Dates', 'Last month');
  await expect(getText(page, 'All properties, Mar 1 to Mar 31, 2027')).toBeVisible();
  await expect(getNetIncome(page)).toContainText('$700.00');

  await pressButton(page, 'Export');
  expect(await downloadFile(page, 'Export CSV')).toMatchObject({
    name: 'income-expense_all-properties_2027-03-01_2027-03-31.csv',
    text: '\ufeffMonth,Type,Category,Amount,In net income,Schedule E line\r\n2027-03,Income,Rent,1000.00,Yes,3\r\n2027-03,Expense,Repairs,300.00,Yes,14\r\n',
  });
});

test('the filters survive a reload', async ({ page, server }) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, MARCH_INCOME_PATH);
  await selectFilter(page, 'Property', 'Alder Court');
  await expect(page).toHaveURL(/propertyId=/);
  await page.reload();
  await expect(getText(page, 'Alder Court, Mar 1 to Mar 31, 2027')).toBeVisible();
  await expect(getNetIncome(page)).toContainText('$1,000.00');
});

test("a chart month opens its categories, and a category that month's entries", async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await addExpense(landlord, { date: '2027-04-02', note: 'April repair' });
  await openAs(page, server, landlord, '/reports?report=income-expense');
  await pressButton(page, 'March 2027: income $1,000.00, expenses $300.00, net $700.00');
  await followLink(page, 'Repairs $300.00');
  await expect(getText(page, 'New faucet')).toBeVisible();
  await expect(getText(page, 'April repair')).toBeHidden();
});

test('an expense of March 1 stays in March in any device time zone', async ({
  openPage,
  server,
}) => {
  const { landlord } = await createBooks(server);
  for (const timezoneId of ['Pacific/Honolulu', 'Asia/Tokyo']) {
    const page = await openPage({ timezoneId });
    await openAs(page, server, landlord, MARCH_INCOME_PATH);
    await followLink(page, /^Repairs.*\$300\.00/);
    await expect(page.getByRole('link', { name: /New faucet/ })).toContainText('Mar 1');
  }
});

test('the old figures stay, marked busy, while a new filter loads', async ({ page, server }) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, MARCH_INCOME_PATH);
  await expect(getNetIncome(page)).toBeVisible();
  // A handler that never responds keeps the request pending.
  await page.route('**/api/reports/**', () => {});
  await selectFilter(page, 'Dates', 'Last year');
  await expect(page.locator('[aria-busy="true"]')).toContainText('$700.00');
  await expect(page.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('the last result is readable, with its time, when the server is unreachable', async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, MARCH_INCOME_PATH);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/reports/')),
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(getNetIncome(page)).toContainText('$700.00');
  await expect(getText(page, /Last updated: .*\d:\d\d/)).toBeVisible();
});

test('a backwards range in the URL shows its cause', async ({ page, server }) => {
  const landlord = await joinAsLandlord(server, DANA);
  await openAs(page, server, landlord, '/reports?from=2027-03-02&to=2027-03-01');
  await expect(getText(page, "The end date can't be before the start date.")).toBeVisible();
});

test("a payment recorded from Home's overdue link updates delinquency", async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord);
  await page.locator('a[href="/reports?report=delinquency"]').click();
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '1050' });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /payment/ })
    .click();
  await expect(getText(page, 'Nothing is past due')).toBeVisible();
});

test('delinquency says when its dates exclude older charges, and can include them', async ({
  page,
  server,
}) => {
  const { landlord } = await createBooks(server);
  await openAs(page, server, landlord, '/reports?report=delinquency&from=2027-04-05&to=2027-04-09');
  await expect(getText(page, 'Charges due before Apr 5, 2027 are left out.')).toBeVisible();
  await pressButton(page, 'Include');
  await expect(page.getByRole('link', { name: /Sam Ferreira/ })).toContainText('$1,050.00');
});

test.describe('on a wide screen', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('a column header sorts the rent roll, with unit 2 before unit 10', async ({
    page,
    server,
  }) => {
    const { landlord, property } = await createBooks(server);
    for (const label of ['10', '2']) await addUnit(landlord, property, { label });
    await openAs(page, server, landlord, `/reports?propertyId=${property.id}`);
    const rows = page.getByLabel(/^Unit: /);
    await pressButton(page, 'Sort by Balance');
    await expect(rows).toHaveText([/^2B/, /^2Vacant/, /^10/]);
    await pressButton(page, 'Sort by Unit');
    await expect(rows).toHaveText([/^2Vacant/, /^2B/, /^10/]);
  });

  test('a rent roll row opens its ledger', async ({ page, server }) => {
    const { landlord, lease } = await createBooks(server);
    await openAs(page, server, landlord, '/reports');
    await followLink(page, /Sam Ferreira.*Balance: \$1,050\.00/);
    await expect(page).toHaveURL(`/ledger/${lease.id}`);
  });

  test('a Schedule E figure opens the entries of its column', async ({ page, server }) => {
    const { landlord, property } = await createBooks(server);
    await addExpense(landlord, { propertyId: property.id, note: 'Roof patch' });
    await openAs(page, server, landlord, MARCH_INCOME_PATH);
    await page.getByRole('radio', { name: 'Schedule E' }).click();
    await followLink(page, 'Repairs, No property: $300.00');
    await expect(getText(page, 'New faucet')).toBeVisible();
    await expect(getText(page, 'Roof patch')).toBeHidden();
  });

  test("the second CSV has every entry of the report's dates", async ({ page, server }) => {
    const { landlord } = await createBooks(server);
    await addExpense(landlord, { date: '2027-04-02' });
    await openAs(page, server, landlord, MARCH_INCOME_PATH);
    const { text } = await downloadFile(page, 'All entries');
    expect(text.trim().split('\r\n').slice(1)).toEqual([
      expect.stringContaining('Sam Ferreira'),
      expect.stringContaining('New faucet'),
    ]);
  });

  test('the printed rent roll keeps markup in a name as text', async ({ page, server }) => {
    const { landlord } = await createBooks(server, {
      tenants: [{ name: '<b>Sam</b>', email: 'sam@example.com' }],
    });
    await openAs(page, server, landlord, '/reports');
    await pressButton(page, 'PDF');
    await expect(getPrintFrame(page).locator('tbody tr')).toContainText([
      '<b>Sam</b>',
      /Total[^]*\$1,050\.00/,
    ]);
  });
});
