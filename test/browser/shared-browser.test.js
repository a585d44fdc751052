// Two tabs of one browser share the device credential's cookie and the stored data.
import { RUTH, vacantUnit } from '../support/rentals.js';
import {
  fillFields,
  getField,
  openAs,
  pressButton,
  signInWithCode,
  signOut,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const listStorageKeys = (page) => page.evaluate(() => Object.keys(localStorage));

/** Fills in an expense in `page`, and signs out in a second tab, which it returns. */
async function signOutInSecondTab(page, server) {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Add expense');
  await fillFields(page, { Amount: '300' });
  await getField(page, 'Category').selectOption('Repairs');
  await getField(page, 'Property').selectOption('No property');

  const secondTab = await page.context().newPage();
  await secondTab.goto('/settings');
  await signOut(secondTab);
  await expect.poll(() => listStorageKeys(secondTab)).toEqual([]);
  return secondTab;
}

test("a form left open in another tab is not saved to the next user's account", async ({
  page,
  server,
}) => {
  const { landlord: nextLandlord } = await vacantUnit(server, { owner: RUTH });
  const secondTab = await signOutInSecondTab(page, server);
  await signInWithCode(secondTab, server, RUTH.email);
  await expect(secondTab).toHaveURL('/home');

  await pressButton(page, 'Save expense');

  await expect(getField(page, 'E-mail')).toBeVisible();
  expect((await nextLandlord.get('/transactions')).items).toEqual([]);
});

test('another tab stores neither the profile nor a draft after sign-out', async ({
  page,
  server,
}) => {
  await signOutInSecondTab(page, server);

  await pressButton(page, 'Save expense');

  await expect(getField(page, 'E-mail')).toBeVisible();
  expect(await listStorageKeys(page)).toEqual([]);
});
