import { acceptInvite } from '../../dev/acting/steps.js';
import { RUTH, SAM, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import {
  attachPhoto,
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  openTab,
  pressButton,
  signInWithCode,
  signOut,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverTime: '2027-03-01' });

const NOTHING_SENT = "You're offline. Nothing was sent.";

/** Reconnects and restarts the app, which is when a queued request would be replayed. */
async function reconnectAndReload(page) {
  const refetchPromise = page.waitForResponse('**/api/**');
  await page.context().setOffline(false);
  await refetchPromise;
  await page.reload({ waitUntil: 'networkidle' });
}

const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Fills in a $300 repair with a receipt photo on the Accounting screen, without saving it. */
async function draftExpense(page) {
  await pressButton(page, 'Add expense');
  await fillFields(page, { Amount: '300', Note: 'Water heater' });
  await getField(page, 'Category').selectOption('Repairs');
  await attachPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove file 1' })).toBeVisible();
}

test("offline, Pay shows You're offline and creates no payment, then or later", async ({
  page,
  context,
  server,
}) => {
  const { tenant, lease, ledger } = await rentedUnit(server);
  await openAs(page, server, tenant, `/pay/${lease.id}`);
  await expect(getField(page, 'Amount')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Pay $1,000.00');
  await expect(page.getByRole('alert')).toContainText(NOTHING_SENT);

  await reconnectAndReload(page);
  expect((await ledger()).payments).toEqual([]);
});

test("offline, a Pay Rent screen that was never opened shows You're offline", async ({
  page,
  context,
  server,
}) => {
  const { tenant, ledger } = await rentedUnit(server);
  await openAs(page, server, tenant);
  await expect(page.getByRole('link', { name: 'Pay rent' })).toBeVisible();
  await context.setOffline(true);
  await followLink(page, 'Pay rent');
  await expect(page.getByRole('main')).toContainText(/Pay rent.*You're offline/);

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Pay $1,000.00' })).toBeVisible();
  await expect(getText(page, "You're offline")).toBeHidden();
  expect((await ledger()).payments).toEqual([]);
});

test('offline, a screen with nested queries shows one banner', async ({
  page,
  context,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/payments');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).toContain('depositHeldCents');
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await openTab(page, 'Payments');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(getText(page, 'Last updated')).toHaveCount(1);
});

test("offline, signing shows You're offline and records no signature, then or later", async ({
  page,
  context,
  server,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  const lease = await landlord.post('/leases', usualTerms(unit));
  const { documentId } = await landlord.post(`/leases/${lease.id}/send`);
  await openAs(page, server, await acceptInvite(server, SAM.email), `/documents/${documentId}`);
  await expect(getText(page, 'No smoking indoors.')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Sign');
  await expect(page.getByRole('dialog')).toContainText("You're offline");

  await fillFields(page, { 'Type your full name': SAM.name });
  await pressButton(page, 'Use my typed name');
  await page.getByRole('switch', { name: /I agree to sign/ }).click();
  await pressButton(page, 'Sign document');
  await expect(page.getByRole('alert')).toContainText(NOTHING_SENT);
  await reconnectAndReload(page);
  expect((await landlord.get(`/documents/${documentId}`)).signatures).toEqual([]);
});

test('a list that was opened before stays readable offline', async ({ page, context, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/properties');
  await expect.poll(() => readLocalStorage(page)).toContain('Alder Court');
  await page.goto('/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Properties');

  await expect(page.getByRole('main')).toContainText(/You're offline\. Last updated.*Alder Court/);
});

test('an unreachable server shows the cached list with a retry', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/properties');
  await expect.poll(() => readLocalStorage(page)).toContain('Alder Court');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('main')).toContainText(/can't be reached.*Alder Court/);

  await page.unroute('**/api/**');
  await pressButton(page, 'Retry');
  await expect(getText(page, "can't be reached")).toBeHidden();
});

test('a failed upload keeps the draft across a reload and offers a retry', async ({
  page,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting');
  await page.route('**/api/media', (route) => route.abort());
  await draftExpense(page);
  await pressButton(page, 'Save expense');
  await expect(page.getByRole('button', { name: 'Retry file 1' })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Add expense');
  await expect(page.getByRole('button', { name: 'Retry file 1' })).toBeVisible();
  await page.unroute('**/api/media');
  await pressButton(page, 'Retry file 1');
  await pressButton(page, 'Save expense');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await landlord.get('/transactions')).items).toMatchObject([
    { amountCents: 30_000, note: 'Water heater', receiptUrl: expect.any(String) },
  ]);
});

test('a retry after a lost response sends a message once', async ({ page, server }) => {
  const { tenant, lease } = await rentedUnit(server);
  await openAs(page, server, tenant, '/chat');
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await fillFields(page, { Message: 'The gate sticks.' });
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText("can't be reached");

  await page.unroute('**/messages');
  await pressButton(page, 'Send');
  await expect(getField(page, 'Message')).toHaveValue('');
  expect((await tenant.get(`/leases/${lease.id}/messages`)).items).toHaveLength(1);
});

test('signing out deletes cached lists, drafts and their photos', async ({
  page,
  context,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  const readStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  const storedTexts = ['Alder Court', 'Water heater', 'image/jpeg', 'dana@example.com'];
  await openAs(page, server, landlord, '/accounting');
  await draftExpense(page);
  for (const text of storedTexts) await expect.poll(readStorage).toContain(text);

  await page.goto('/settings');
  await signOut(page);
  for (const text of storedTexts) await expect.poll(readStorage).not.toContain(text);
});

test("after a session expires, the next user gets none of the first user's data", async ({
  page,
  context,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await vacantUnit(server, {
    owner: RUTH,
    property: { name: 'Harbor Row', street: '88 Harbor Row' },
  });
  await openAs(page, server, landlord, '/accounting');
  await draftExpense(page);
  await expect.poll(() => readLocalStorage(page)).toContain('Alder Court');
  await context.clearCookies();
  await page.reload();
  await signInWithCode(page, server, RUTH.email);
  await openTab(page, 'More');
  await followLink(page, 'Accounting');
  await pressButton(page, 'Add expense');

  await expect(getField(page, 'Note')).toHaveValue('');
  expect(await readLocalStorage(page)).not.toMatch(/Alder Court|Water heater/);
});
