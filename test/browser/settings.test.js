import { enableAutopay } from '../support/rent-options.js';
import { rentedUnit } from '../support/rentals.js';
import { followLink, getText, openAs, openTab, pressButton, pressRow } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a tenant adds a card in Settings', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/account');
  await pressButton(page, 'Add card');
  await pressButton(page, 'Add a test card');

  await expect(getText(page, /Visa ending/)).toBeVisible();
});

test('removing the method that autopay uses warns first and turns autopay off', async ({
  page,
  server,
}) => {
  const rental = await rentedUnit(server);
  await enableAutopay(rental);
  await openAs(page, server, rental.tenant, '/account');
  await pressRow(page, /Remove Checking/);
  await expect(page.getByRole('dialog')).toContainText('autopay will be turned off');
  await pressButton(page, 'Remove');

  await openTab(page, 'Home');
  await expect(page.getByRole('switch', { name: /Autopay/ })).not.toBeChecked();
});

test('a disabled reminder e-mail is not sent', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/account');
  await followLink(page, 'Notifications');
  await page.getByRole('switch', { name: 'Rent reminders by e-mail' }).click();
  await expect
    .poll(() => tenant.get('/me'))
    .toMatchObject({ notificationPreferences: { reminders: { email: false } } });

  await server.travelTo('2027-03-01');
  expect(JSON.stringify(await server.mailTo(tenant.user.email))).not.toContain('due today');
});

test('a preference that could not be saved reverts and says why', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/notification-settings');
  const paymentsSwitch = page.getByRole('switch', { name: 'Payments by push' });
  await expect(paymentsSwitch).toBeChecked();
  await page.context().setOffline(true);
  await paymentsSwitch.click();

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(paymentsSwitch).toBeChecked();
});

test('"Delete my data" says what stays and why, and then shows the date', async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/account');
  await pressRow(page, 'Delete my data');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    /The law requires.*charges, payments and signed documents stay/,
  );
  await pressButton(dialog, 'Delete my data');

  await expect(getText(page, 'Your account will be deleted on Mar 22, 2027.')).toBeVisible();
});

test('a landlord withdraws a deletion request from Home', async ({ page, server }) => {
  const { landlord } = await rentedUnit(server);
  await landlord.post('/me/deletion');
  await openAs(page, server, landlord);
  await pressButton(page, 'Withdraw');

  await expect(getText(page, 'Your account stays.')).toBeVisible();
  expect((await landlord.get('/me')).deletionRequestedAt).toBeNull();
});

test('each control whose provider is missing says that it is not set up', async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);
  delete server.providers.paymentGateway;
  delete server.providers.creditReporter;
  delete server.providers.notifier.sendPush;
  await openAs(page, server, tenant);
  await expect(getText(page, 'Online payment is not set up')).toBeVisible();
  await expect(getText(page, 'Credit reporting is not set up')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(getText(page, 'Online payment is not set up on this server')).toBeVisible();
  await followLink(page, 'Notifications');
  await expect(getText(page, 'Push is not set up')).toBeVisible();
});

test('a user who has not chosen a role can ask for deletion', async ({ page, server }) => {
  await openAs(page, server, await server.signIn('new@example.com'));
  await pressButton(page, 'Delete my data');
  await pressButton(page.getByRole('dialog'), 'Delete my data');

  await expect(getText(page, 'Your account will be deleted on Mar 22, 2027.')).toBeVisible();
});
