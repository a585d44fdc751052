import {
  APPLICATION_INPUT,
  createApplication,
  createScreenedApplication,
  findApplicationKey,
  submitApplication,
} from '../support/listings.js';
import { SAM, rentedUnit } from '../support/rentals.js';
import { followLink, getText, openAs, pressButton, pressRow } from './support/actions.js';
import { fillApplicantDetails, toggleConsent } from './support/applications.js';
import { expect, test } from './support/fixtures.js';

async function submitConsentForm(page) {
  await toggleConsent(page);
  await pressButton(page, 'Give consent');
  await expect(getText(page, 'You have consented to screening')).toBeVisible();
}

test('screening without consent is blocked, and the applicant is asked for consent', async ({
  page,
  server,
  openPage,
}) => {
  const { landlord, path } = await createApplication(server, { consent: false });
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Request screening');
  await expect(getText(page, 'Nadia Brooks has not consented to screening')).toBeVisible();
  const [mail] = await server.mailTo(APPLICATION_INPUT.applicantEmail);
  expect(mail.text).toContain('asks for your consent');

  const applicantPage = await openPage();
  await applicantPage.goto(`/application/${await findApplicationKey(server)}`);
  await submitConsentForm(applicantPage);
  expect(await landlord.get(path)).toMatchObject({
    screening: null,
    consentAt: expect.any(String),
  });
});

test('a failed screening is retried, and the report appears without a reload', async ({
  page,
  server,
}) => {
  await server.setProviders({ screening: 'fail' });
  const { landlord, path } = await createScreenedApplication(server);
  await server.setProviders({ screening: 'succeed' });
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Retry screening');

  await expect(getText(page, /^712$/)).toBeVisible();
});

test('requesting screening offline creates nothing, even after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const { landlord, path } = await createApplication(server);
  await openAs(page, server, landlord, path);
  await expect(getText(page, 'Nadia Brooks')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Request screening');
  await expect(page.getByRole('alert')).toContainText("You're offline");

  const refetchPromise = page.waitForResponse(`**/api${path}`);
  await context.setOffline(false);
  await refetchPromise;
  expect((await landlord.get(path)).screening).toBeNull();
});

test("a declined application moves to the Declined filter of its listing's applications", async ({
  page,
  server,
}) => {
  const { landlord, listing } = await createScreenedApplication(server);
  await submitApplication(server, listing, { fullName: 'Theo Marchetti' });
  await openAs(page, server, landlord, `/listings/${listing.id}`);
  await followLink(page, '2 people have applied');
  await followLink(page, 'Nadia Brooks');
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline application');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Declined' }).click();

  await expect(page.getByRole('link', { name: 'Alder Court · 2B' })).toHaveText([/^Nadia Brooks/]);
});

test('an applicant deletes their application through the private link', async ({
  page,
  server,
}) => {
  const { landlord, key } = await createApplication(server);
  await page.goto(`/application/${key}`);
  await pressButton(page, 'Delete my application');
  await pressButton(page, 'Delete application');

  await expect(getText(page, 'Your application is deleted')).toBeVisible();
  expect((await landlord.get('/applications')).items).toEqual([]);
});

test('a current tenant who is asked for screening gives details and consent', async ({
  page,
  server,
  openPage,
}) => {
  const { landlord, lease } = await rentedUnit(server);
  await openAs(page, server, landlord, `/leases/${lease.id}`);
  await pressRow(page, 'Screen a tenant');
  await pressButton(page, 'Ask for consent');
  await expect(getText(page, 'We e-mailed Sam Ferreira a private link')).toBeVisible();

  const tenantPage = await openPage();
  await tenantPage.goto(`/application/${await findApplicationKey(server, SAM.email)}`);
  await fillApplicantDetails(tenantPage);
  await submitConsentForm(tenantPage);

  await page.reload();
  await expect(getText(page, 'Apr 23, 1991')).toBeVisible();
});
