import { rentedUnit } from '../support/rentals.js';
import {
  LEAK_DESCRIPTION,
  LEAK_TITLE,
  createRentalWithTicket,
  listOrderNumbers,
} from '../support/work-orders.js';
import {
  attachPhoto,
  dropNextResponse,
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  openTab,
  pressButton,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Opens the ticket form as `tenant`, and fills it in with one photo. */
async function fillTicket(page, server, tenant, { isOffline = false } = {}) {
  await openAs(page, server, tenant);
  await followLink(page, 'Report a problem');
  await page.context().setOffline(isOffline);
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await fillFields(page, { 'What is happening?': LEAK_DESCRIPTION });
  await attachPhoto(page);
  await expect(getText(page, 'Photos · 1 of 10')).toBeVisible();
}

async function sendTicket(page) {
  await pressButton(page, 'Send to landlord');
  await expect(page.getByRole('heading', { name: 'Repair #1' })).toBeVisible();
}

test("the landlord sees a tenant's ticket with its photo as open, and starts it", async ({
  page,
  server,
  openPage,
}) => {
  const { landlord, tenant } = await rentedUnit(server);
  await fillTicket(page, server, tenant);
  await sendTicket(page);

  const landlordPage = await openPage();
  await openAs(landlordPage, server, landlord, '/work-orders');
  await landlordPage.getByRole('radio', { name: 'Open 1' }).click();
  await followLink(landlordPage, LEAK_TITLE);
  await pressButton(landlordPage, 'Open Photos, file 1');
  await expect(landlordPage.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await pressButton(landlordPage, 'Close');
  await pressButton(landlordPage, 'Start work');

  await expect(getText(landlordPage, 'Work started')).toBeVisible();
  expect(await listOrderNumbers(landlord, { status: 'in_progress' })).toEqual([1]);
});

test('a repair runs from ticket through visit, expense and bill to reopening', async ({
  page: tenantPage,
  server,
  openPage,
}) => {
  test.slow();
  const { landlord, tenant } = await rentedUnit(server);
  await server.travelTo('2027-03-02');
  const landlordPage = await openPage();

  await test.step('the tenant reports an urgent problem', async () => {
    await fillTicket(tenantPage, server, tenant);
    await tenantPage.getByRole('switch', { name: 'It cannot wait' }).click();
    await tenantPage.getByRole('switch', { name: 'You may enter' }).click();
    await fillFields(tenantPage, { 'Entry note': 'Cat at home' });
    await sendTicket(tenantPage);
  });

  await test.step('the landlord opens it from Home and assigns a vendor', async () => {
    await openAs(landlordPage, server, landlord);
    await followLink(landlordPage, `${LEAK_TITLE} Urgent`);
    await expect(
      landlordPage.getByRole('button', { name: 'Entry permitted Cat at home' }),
    ).toBeVisible();
    await pressButton(landlordPage, 'Assign a vendor');
    await fillFields(landlordPage, { 'Vendor name': 'Ace Plumbing', Phone: '6145550142' });
    await submitSheet(landlordPage, 'Save');
  });

  await test.step('the landlord schedules a visit, and its notice opens the order', async () => {
    await pressButton(landlordPage, 'Schedule a visit');
    await fillFields(landlordPage, { Date: '3/4/27' });
    await getField(landlordPage, 'From').selectOption({ label: '9 AM' });
    await submitSheet(landlordPage, 'Save');
    await tenantPage.goto('/inbox');
    await followLink(tenantPage, 'Repair #1 has a visit');
    await expect(getText(tenantPage, 'Visit Thu, Mar 4, 9–11 AM')).toBeVisible();
  });

  await test.step('the landlord completes it with a cost', async () => {
    await pressButton(landlordPage, 'Start work');
    await pressButton(landlordPage, 'Mark completed');
    await fillFields(landlordPage, { 'Cost, if any': '184.5' });
    await submitSheet(landlordPage, 'Complete');
    await expect(landlordPage.getByRole('main')).toContainText('In expenses$184.50');
  });

  await test.step('the landlord bills part of it, and the tenant sees only that part', async () => {
    await pressButton(landlordPage, 'Bill tenant');
    await fillFields(landlordPage, { Amount: '60' });
    await submitSheet(landlordPage, 'Add to their ledger');
    await tenantPage.goto('/payments');
    await expect(tenantPage.getByRole('main')).toContainText(/Repair #1.*\$60\.00/);
    await expect(tenantPage.getByRole('main')).not.toContainText('184.50');
  });

  await test.step('the tenant answers that it is not fixed', async () => {
    await openTab(tenantPage, 'Home');
    await followLink(tenantPage, 'Is it fixed?');
    await pressButton(tenantPage, 'No, reopen');
    await expect(tenantPage.getByRole('listitem').first()).toContainText('Reopened');
    await landlordPage.reload();
    await expect(landlordPage.getByRole('listitem').first()).toContainText('ReopenedSam Ferreira');
  });

  await test.step('the expense is in the income report', async () => {
    await landlordPage.goto('/reports');
    await landlordPage.getByRole('tab', { name: 'Income' }).click();
    await expect(landlordPage.getByRole('main')).toContainText(/Repairs.*\$184\.50/);
  });
});

test('a ticket drafted offline keeps its photo across a reload', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await fillTicket(page, server, tenant, { isOffline: true });
  await pressButton(page, 'Send to landlord');
  await expect(page.getByRole('alert').last()).toContainText("You're offline");

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/repairs/new');
  await expect(getField(page, 'What is happening?')).toHaveValue(LEAK_DESCRIPTION);
  await sendTicket(page);
  await expect(getText(page, 'Reported with 1 photo')).toBeVisible();
});

test('resending after a lost response and a reload creates one ticket', async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  await fillTicket(page, server, tenant);
  await dropNextResponse(page, '**/api/work-orders');
  await pressButton(page, 'Send to landlord');
  await expect(page.getByRole('alert')).toContainText("can't be reached");

  await page.reload();
  await expect(getField(page, 'What is happening?')).toHaveValue(LEAK_DESCRIPTION);
  await sendTicket(page);
  expect(await listOrderNumbers(tenant)).toEqual([1]);
});

test('a double tap creates one ticket', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await fillTicket(page, server, tenant);
  await page.getByRole('button', { name: 'Send to landlord' }).dblclick();

  await expect(page).toHaveURL(/\/work-orders\//);
  expect(await listOrderNumbers(tenant)).toEqual([1]);
});

test('a tenant cancels an open ticket', async ({ page, server }) => {
  const { tenant, path } = await createRentalWithTicket(server);
  await openAs(page, server, tenant, path);
  await pressButton(page, 'Cancel request');
  await submitSheet(page, 'Withdraw request');

  expect((await tenant.get(path)).status).toBe('cancelled');
});
