import { screen } from '@testing-library/react-native';
import { createRental, findInMail, publishListing, submitApplication } from './support/accounts';
import { launchSignedIn, waitUntilLoaded } from './support/app';
import { ROUTER_FILES } from './support/routes';

/** Each is the role that opens a route, its path, and a text that only its loaded screen shows. */
const ROUTES = [
  ['landlord', '/', 'Needs you'],
  ['landlord', '/accounting', 'Rent'],
  ['landlord', '/accounting/:entryId', '$400.00'],
  ['landlord', '/applications', 'Nadia Brooks'],
  ['landlord', '/applications/:applicationId', '9 Elm Street'],
  ['landlord', '/gateway-return', 'Needs you'],
  ['landlord', '/home', 'Needs you'],
  ['landlord', '/inbox', /Nadia Brooks/],
  ['landlord', '/leases', 'Sam Ferreira'],
  ['landlord', '/leases/:leaseId', 'End lease'],
  ['landlord', '/leases/:leaseId/edit', 'Late fee'],
  ['landlord', '/leases/:leaseId/renew', 'Late fee'],
  ['landlord', '/leases/new', 'Late fee'],
  ['landlord', '/ledger/:leaseId', 'Balance $600.00'],
  ['landlord', '/listings/:listingId', 'Top floor.'],
  ['landlord', '/listings/:listingId/edit', 'Save changes'],
  ['landlord', '/listings/new?unitId=:unitId', 'Publish'],
  ['landlord', '/messages', 'The gate sticks.'],
  ['landlord', '/more', 'Accounting'],
  ['landlord', '/properties', 'Alder Court'],
  ['landlord', '/properties/:propertyId', '2B'],
  ['landlord', '/reports', '100%'],
  ['landlord', '/settings', /ending \d{4}/],
  ['landlord', '/threads/:leaseId', 'The gate sticks.'],
  ['landlord', '/units/:unitId', 'The faucet drips'],
  ['landlord', '/work-orders', 'The faucet drips'],
  ['landlord', '/work-orders/:orderId', 'The faucet drips'],
  ['landlord', '/work-orders/new', 'Plumbing'],
  ['landlord', '/work-orders/summary', '$0.00'],
  ['tenant', '/account', /ending \d{4}/],
  ['tenant', '/application/:privateKey', 'Nadia Brooks'],
  ['tenant', '/chat', 'The gate sticks.'],
  ['tenant', '/documents/:documentId', 'Signatures'],
  ['tenant', '/invite', 'Invite code'],
  ['tenant', '/invite/:inviteCode', 'Invite code'],
  ['tenant', '/listing/:slug', 'Top floor.'],
  ['tenant', '/notification-settings', 'Open Settings'],
  ['tenant', '/pay/:leaseId', 'Pay $600.00'],
  ['tenant', '/payments', 'Balance $600.00'],
  ['tenant', '/payments/:paymentId', 'Payment received'],
  ['tenant', '/portal', 'The faucet drips'],
  ['tenant', '/repairs', 'The faucet drips'],
  ['tenant', '/repairs/new', 'Plumbing'],
  ['tenant', '/work-orders/:orderId', 'The faucet drips'],
  ['tenant', '/no-such-page', 'Go to Home'],
];

let rental;
let pathValues;

beforeAll(async () => {
  rental = await createRental();
  const { landlord, tenant, property, unit, lease } = rental;
  const payment = await landlord.api.post('/payments', {
    leaseId: lease.id,
    amountCents: 40_000,
    method: 'offline',
  });
  const order = await tenant.api.post('/work-orders', {
    unitId: unit.id,
    category: 'plumbing',
    description: 'The faucet drips',
  });
  await tenant.api.post(`/leases/${lease.id}/messages`, { body: 'The gate sticks.' });
  const listing = await publishListing(rental);
  const applicantEmail = await submitApplication(listing);

  pathValues = {
    applicationId: (await landlord.api.get('/applications')).items[0].id,
    documentId: lease.documentId,
    entryId: (await landlord.api.get('/transactions')).items[0].id,
    inviteCode: 'ABCD2345',
    leaseId: lease.id,
    listingId: listing.id,
    orderId: order.id,
    paymentId: payment.id,
    privateKey: await findInMail(applicantEmail, /\/application\/([\w-]+)/),
    propertyId: property.id,
    slug: listing.publicSlug,
    unitId: unit.id,
  };
});

test('the table has every route', () => {
  const listedPaths = ROUTES.map(([, path]) => path.split('?')[0].replace(/:\w+/g, '*'));
  const routePaths = ROUTER_FILES.filter((file) => !/\+|_layout/.test(file)).map(
    (file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.js$/g, '').replace(/\[\w+\]/g, '*')}`,
  );

  expect(routePaths.filter((path) => !listedPaths.includes(path))).toEqual([]);
});

test.each(ROUTES)('a %s can open %s', async (role, pathTemplate, expectedText) => {
  const path = pathTemplate.replace(/:(\w+)/g, (placeholder, name) => pathValues[name]);
  await launchSignedIn(rental[role], path);

  await screen.findAllByText(expectedText);
  await waitUntilLoaded();
});
