import { pdfWith } from '../../dev/acting/files.js';
import { sign } from '../../dev/acting/steps.js';
import { leaseOut, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import {
  attachPdf,
  downloadFile,
  fillFields,
  followLink,
  getPrintFrame,
  getText,
  openAs,
  pressButton,
  signOpenDocument,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function selectMenuItem(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function voidOpenDocument(page) {
  await selectMenuItem(page, 'Void document');
  await pressButton(page, 'Void document');
}

test('a landlord sends an addendum, which the tenant signs from Home', async ({
  page,
  openPage,
  server,
}) => {
  const { landlord, tenant, lease } = await rentedUnit(server);
  await openAs(page, server, landlord, `/leases/${lease.id}`);
  await pressButton(page, 'Add document');
  await fillFields(page, { Title: 'Pet addendum', Terms: 'One cat is allowed.' });
  await pressButton(page, 'Save and review');
  await pressButton(page, 'Send for signing');
  await expect(getText(page, 'Read this through')).toBeVisible();
  await sign(landlord, page.url().split('/').at(-1));

  const tenantPage = await openPage();
  await openAs(tenantPage, server, tenant);
  await followLink(tenantPage, /Pet addendum.*Sent/);
  await signOpenDocument(tenantPage, 'Sam Ferreira');
  await expect(getText(tenantPage, 'Everyone has signed.')).toBeVisible();
});

test('voiding a sent lease opens it as a draft', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  const { id } = await landlord.post('/leases', usualTerms(unit));
  const { documentId } = await landlord.post(`/leases/${id}/send`);
  await openAs(page, server, landlord, `/documents/${documentId}`);
  await voidOpenDocument(page);

  await expect(page).toHaveURL(`/leases/${id}`);
  await expect(getText(page, /^Draft$/)).toBeVisible();
});

test('a signed lease document is voided and its replacement sent', async ({ page, server }) => {
  const { landlord, tenant, lease } = await rentedUnit(server);
  await openAs(page, server, landlord, `/documents/${lease.documentId}`);
  await voidOpenDocument(page);
  await pressButton(page, 'Replace document');
  await fillFields(page, { Terms: 'No smoking anywhere.' });
  await pressButton(page, 'Save and review');
  await pressButton(page, 'Send for signing');

  await expect(getText(page, 'Read this through')).toBeVisible();
  expect((await tenant.get('/documents')).items).toMatchObject([
    { status: 'sent', terms: 'No smoking anywhere.' },
    { status: 'void', terms: 'No smoking indoors.' },
  ]);
});

test('a draft is filed as signed on paper', async ({ page, server }) => {
  const { landlord, lease } = await rentedUnit(server);
  const { id } = await landlord.post('/documents', {
    leaseId: lease.id,
    title: 'Parking',
    terms: 'Bay 4.',
  });
  await openAs(page, server, landlord, `/documents/${id}`);
  await selectMenuItem(page, 'Already signed on paper');
  await attachPdf(page, 'Bay 4');
  await fillFields(page, { 'Signed on': '2/19/2027' });
  await pressButton(page, 'File as signed');

  await expect(getText(page, 'Tenant · On paper, Feb 19, 2027')).toBeVisible();
});

test("a tenant's signed copy has the terms as text and each signature's record", async ({
  page,
  server,
}) => {
  const { tenant, lease } = await rentedUnit(server, { terms: 'No <b>smoking</b> & no pets.' });
  const { contentSha256 } = await tenant.get(`/documents/${lease.documentId}`);
  await openAs(page, server, tenant, `/documents/${lease.documentId}`);
  await pressButton(page, 'Save a copy');
  await pressButton(page, 'Save signed copy');

  const signedCopy = getPrintFrame(page);
  await expect(signedCopy.locator('body')).toContainText('No <b>smoking</b> & no pets.');
  await expect(signedCopy.locator('section:has(img[src^="data:image/png"])')).toHaveText(
    ['Sam Ferreira', 'Dana Whitfield'].map(
      (name) => new RegExp(`${name}.*Feb 20, 2027.*UTC.*127.0.0.1.*${contentSha256}`, 's'),
    ),
  );
});

test("a signed document's attached PDF is saved byte for byte", async ({ page, server }) => {
  const rental = await vacantUnit(server);
  const pdf = pdfWith(['Residential lease']);
  const { tenant, lease } = await leaseOut(server, rental, {
    fileId: (await rental.landlord.upload(pdf)).id,
  });
  await openAs(page, server, tenant, `/documents/${lease.documentId}`);
  await pressButton(page, 'Save a copy');
  const { bytes } = await downloadFile(page, 'Save attached PDF');

  expect(bytes).toEqual(pdf);
});
