// The production server process and web build, without dev/, test/ or an operator module.
import { symlink } from 'node:fs/promises';
import path from 'node:path';
import { createPublishedListing, submitApplication } from '../support/listings.js';
import { openDeployment } from '../support/production/deployment.js';
import { createRentalWithBalance } from '../support/production/payments.js';
import { PROJECT_DIRECTORY } from '../support/production/release-directory.js';
import { fillFields, getText, openAs, pressButton } from './support/actions.js';
import { test as baseTest, expect } from './support/fixtures.js';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  async deployment({}, provide) {
    const deployment = await openDeployment();
    await symlink(path.join(PROJECT_DIRECTORY, 'dist'), path.join(deployment.directory, 'dist'));
    await provide(deployment);
    await deployment.close();
  },

  async server({ deployment }, provide) {
    const rental = await deployment.withLocalServer(createRentalWithApplication);
    const { url } = await deployment.startServer({ PUBLIC_URL: 'http://127.0.0.1' });
    await provide({ url, rental });
  },

  // The shared context resolves paths against the shared server.
  page: async ({ openPage }, provide) => provide(await openPage()),
});

async function createRentalWithApplication(server) {
  const rental = await createRentalWithBalance(server, 100_000);
  const application = await submitApplication(server, await createPublishedListing(rental));
  return { ...rental, application };
}

test('the compressed web app loads, and a code sent by SMTP signs in', async ({
  page,
  deployment,
  server,
}) => {
  const { email } = server.rental.landlord.user;
  const scriptResponsePromise = page.waitForResponse(/\/entry-\w+\.js$/);
  const pageResponse = await page.goto('/properties');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Send me a code');
  const { text } = await deployment.smtp.waitForMessage(email, /sign-in code/);
  await fillFields(page, { 'Sign-in code': /\d{6}/.exec(text)[0] });

  await expect(page.getByRole('link', { name: /Alder Court/ })).toBeVisible();
  expect(pageResponse.headers()['cache-control']).toBe('no-cache');
  expect((await scriptResponsePromise).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('a tenant sees that payment, credit reporting and push are not set up', async ({
  page,
  server,
}) => {
  const { tenant, lease } = server.rental;
  await openAs(page, server, tenant, '/portal');
  await expect(getText(page, 'Credit reporting is not set up')).toBeVisible();
  await page.goto(`/pay/${lease.id}`);
  await expect(getText(page, 'Online payment is not set up')).toBeVisible();
  await page.goto('/notification-settings');
  await expect(getText(page, 'Push is not set up')).toBeVisible();
});

test('a landlord sees that payouts and screening are not set up', async ({ page, server }) => {
  const { landlord, application } = server.rental;
  await openAs(page, server, landlord, '/settings');
  await expect(getText(page, 'Online payment is not set up')).toBeVisible();
  await page.goto(`/applications/${application.id}`);
  await expect(getText(page, 'Screening is not set up')).toBeVisible();
});
