import { inviteCodeFor } from '../../dev/acting/steps.js';
import { APPLICATION_INPUT } from '../support/listings.js';
import { DANA, booked, vacantUnit } from '../support/rentals.js';
import {
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  pressButton,
  signInWithCode,
  signOpenDocument,
} from './support/actions.js';
import { readPublicUrl, submitApplicationForm } from './support/applications.js';
import { expect, test } from './support/fixtures.js';

const { applicantEmail, fullName } = APPLICATION_INPUT;

test('a vacant unit goes from listing to rent collected by autopay', async ({
  page: landlordPage,
  server,
  openPage,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  const tenantPage = await openPage();

  await test.step('the landlord publishes a listing', async () => {
    await openAs(landlordPage, server, landlord, `/units/${unit.id}`);
    await followLink(landlordPage, 'Advertise');
    await fillFields(landlordPage, {
      Title: 'Sunny one-bedroom',
      'Monthly rent': '1150',
      'Available from': '3/1/2027',
    });
    await pressButton(landlordPage, 'Publish');
  });

  await test.step('a visitor applies', async () => {
    await tenantPage.goto(await readPublicUrl(landlordPage));
    await submitApplicationForm(tenantPage);
  });

  await test.step('the landlord screens and approves the applicant', async () => {
    await landlordPage.goto('/home');
    await followLink(landlordPage, '1 application to review');
    await followLink(landlordPage, fullName);
    await pressButton(landlordPage, 'Request screening');
    await expect(getText(landlordPage, /^712$/)).toBeVisible();
    await pressButton(landlordPage, 'Approve');
    await pressButton(landlordPage, 'Approve application');
  });

  await test.step('the landlord sends and signs the prefilled lease', async () => {
    await expect(getField(landlordPage, 'Tenant name')).toHaveValue(fullName);
    await expect(getField(landlordPage, 'Monthly rent')).toHaveValue('1,150.00');
    await expect(getField(landlordPage, 'Start date')).toHaveValue('03/01/2027');
    await fillFields(landlordPage, { 'Written terms': 'No smoking indoors.' });
    await pressButton(landlordPage, 'Save and review');
    await pressButton(landlordPage, 'Send for signing');
    await followLink(landlordPage, 'Lease for Alder Court');
    await signOpenDocument(landlordPage, DANA.name);
  });

  await test.step('the applicant accepts the invite and signs', async () => {
    await tenantPage.goto(`/invite/${await inviteCodeFor(server, applicantEmail)}`);
    await signInWithCode(tenantPage, server, applicantEmail);
    await pressButton(tenantPage, 'Accept invite');
    await signOpenDocument(tenantPage, fullName);
  });

  await test.step('the tenant turns on autopay', async () => {
    await tenantPage.goto('/portal');
    await tenantPage.getByRole('switch', { name: /Autopay/ }).click();
    await pressButton(tenantPage, 'Add bank account');
    await pressButton(tenantPage, 'Add a test bank account');
    await expect(tenantPage.getByRole('radio', { name: /Checking/ })).toBeChecked();
    await pressButton(tenantPage, 'Turn on autopay');
    await expect(tenantPage.getByRole('switch', { name: /Autopay/ })).toBeChecked();
  });

  await test.step('the rent is collected on its due date', async () => {
    await server.travelTo('2027-03-01');
    await tenantPage.goto('/payments');
    await expect(getText(tenantPage, /Checking ending/).first()).toBeVisible();
    expect(await booked(landlord)).toEqual({ rent: 115_000 });
  });
});
