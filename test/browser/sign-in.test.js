import { DANA, rentedUnit, vacantUnit } from '../support/rentals.js';
import {
  fillFields,
  getField,
  getText,
  openAs,
  pressButton,
  signInWithCode,
  signOut,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a new landlord signs in and sees the empty Home', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, ' Dana@Example.com ');
  await page.getByRole('radio', { name: /I'm a landlord/ }).click();
  await fillFields(page, { 'Your name': DANA.name });
  await pressButton(page, 'Get started');

  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
});

test('a wrong code shows its error beside the field', async ({ page }) => {
  await page.goto('/');
  await fillFields(page, { 'E-mail': DANA.email });
  await pressButton(page, 'Send me a code');
  await fillFields(page, { 'Sign-in code': '000 000' });

  await expect(page.getByRole('alert')).toContainText('That code is not right');
});

test('a link opened while signed out continues after sign-in and survives a reload', async ({
  page,
  server,
}) => {
  const { unit } = await vacantUnit(server);
  await page.goto(`/units/${unit.id}`);
  await signInWithCode(page, server, DANA.email);
  await expect(page).toHaveTitle('Alder Court · 2B · Gablebook');

  await page.reload();
  await expect(getText(page, 'Market rent')).toBeVisible();
});

test('after a session expires, sign-in continues on the same tab with its filters', async ({
  page,
  context,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting?type=income');
  await expect(getText(page, 'No entries match')).toBeVisible();
  await context.clearCookies();
  await page.reload();
  await signInWithCode(page, server, DANA.email);

  await expect(page.getByRole('button', { name: 'Add income' })).toBeVisible();
  await expect(page).toHaveURL('/accounting?type=income');
});

test('sign-out revokes the session and clears the stored data', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/settings');
  await signOut(page);

  await expect(getField(page, 'E-mail')).toBeVisible();
  await expect.poll(async () => (await landlord.send('GET', '/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("a tenant who opens a landlord's route is redirected to Tenant Home", async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/properties');

  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
});
