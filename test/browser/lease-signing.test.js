import { acceptInvite, inviteCodeFor, sign } from '../../dev/acting/steps.js';
import { RUTH, SAM, usualTerms, vacantUnit } from '../support/rentals.js';
import {
  attachPdf,
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  pressButton,
  signInWithCode,
  signOpenDocument,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('the editor previews the first and last charge', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/leases/new?unitId=${unit.id}`);
  await fillFields(page, { 'Start date': 'Mar 14, 2027', 'Monthly rent': '2590' });

  await expect(getField(page, 'End date')).toHaveValue('03/13/2028');
  await expect(getText(page, '$1,503.87, due Mar 14, 2027')).toBeVisible();
  await expect(getText(page, '$1,086.13, due Mar 1, 2028')).toBeVisible();
});

test('a lease with a PDF is drafted, reviewed, sent and readable in the app', async ({
  page,
  server,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  await followLink(page, 'New lease');
  await fillFields(page, {
    'Tenant name': SAM.name,
    'Tenant e-mail': SAM.email,
    'Start date': '3/1/2027',
  });
  await page.getByRole('radio', { name: 'Percent' }).click();
  await fillFields(page, { 'Percent of rent': '5%' });
  await attachPdf(page, 'No waterbeds');
  await pressButton(page, 'Save and review');
  await expect(page.frameLocator('iframe').locator('canvas')).toContainText('No waterbeds');
  await pressButton(page, 'Send for signing');
  await followLink(page, 'Lease for Alder Court');

  await expect(getText(page, '$50.00 (5% of rent), after 5 days of grace')).toBeVisible();
  await expect(page.frameLocator('iframe').locator('canvas')).toContainText('No waterbeds');
});

test('a lease stays sent after both tenants sign, until the landlord signs', async ({
  page,
  server,
  openPage,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  const draft = await landlord.post('/leases', usualTerms(unit, { tenants: [SAM, RUTH] }));
  const { documentId } = await landlord.post(`/leases/${draft.id}/send`);
  await sign(await acceptInvite(server, SAM.email), documentId);

  const tenantPage = await openPage();
  await tenantPage.goto(`/invite/${await inviteCodeFor(server, RUTH.email)}`);
  await signInWithCode(tenantPage, server, RUTH.email);
  await pressButton(tenantPage, 'Accept invite');
  await signOpenDocument(tenantPage, RUTH.name);
  await expect(getText(tenantPage, 'Waiting for the others')).toBeVisible();

  await openAs(page, server, landlord, `/leases/${draft.id}`);
  await expect(getText(page, 'Waiting for signatures')).toBeVisible();
  await followLink(page, 'Sign the lease');
  await signOpenDocument(page, 'Dana Whitfield');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Active')).toBeVisible();
});

test('an invite code typed after the first sign-in opens the lease', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  const draft = await landlord.post('/leases', usualTerms(unit));
  await landlord.post(`/leases/${draft.id}/send`);

  await openAs(page, server, await server.signIn(SAM.email));
  await page.getByRole('radio', { name: "I'm a tenant" }).click();
  await fillFields(page, { 'Invite code': await inviteCodeFor(server, SAM.email) });
  await pressButton(page, 'Accept invite');

  await expect(getText(page, 'Read this through, then sign it.')).toBeVisible();
});
