import { rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import { getField, getText, openAs } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a malformed filter leaves the filter chips usable', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);

  await openAs(page, server, landlord, '/accounting?from=soon&to=1&to=2&type=constructor');

  await expect(page.getByRole('button', { name: 'Dates: All dates' })).toBeVisible();
});

test('of a repeated parameter, the first value is used', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);

  await openAs(page, server, landlord, '/leases/new?tenantName=Sam&tenantName=Ruth');

  await expect(getField(page, 'Tenant name')).toHaveValue('Sam');
});

test('an id that names another API route is not found', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);

  await openAs(page, server, landlord, '/work-orders/vendors');

  await expect(getText(page, 'There is nothing here')).toBeVisible();
});

test('the renewal form of an unsigned lease redirects to that lease', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  const draft = await landlord.post('/leases', usualTerms(unit, { monthToMonth: true }));

  await openAs(page, server, landlord, `/leases/${draft.id}/renew`);

  await expect(page).toHaveURL(`/leases/${draft.id}`);
});

test("with an unknown lease id, a tenant's Home shows the current lease", async ({
  page,
  server,
}) => {
  const { tenant } = await rentedUnit(server);

  await openAs(page, server, tenant, '/portal?leaseId=unknown');

  await expect(getText(page, 'Balance due')).toBeVisible();
});
