import { ALDER_COURT, addUnit, vacantUnit } from '../support/rentals.js';
import { getField, openAs } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const PAGE_SIZE = 50;

/** Returns a landlord with a full page of units, and the `unit` at Willow House that follows them. */
async function createLargePortfolio(server) {
  const { landlord, property } = await vacantUnit(server);
  for (let number = 1; number < PAGE_SIZE; number += 1)
    await addUnit(landlord, property, { label: String(number) });
  const lastProperty = await landlord.post('/properties', { ...ALDER_COURT, name: 'Willow House' });
  const unit = await addUnit(landlord, lastProperty, { label: '9Z', rentCents: 175_000 });
  return { landlord, unit };
}

test('with many units, the lease editor lists those of the chosen property', async ({
  page,
  server,
}) => {
  const { landlord } = await createLargePortfolio(server);
  await openAs(page, server, landlord, '/leases/new');
  await getField(page, 'Property').selectOption('Willow House');
  await getField(page, 'Unit').selectOption('9Z');

  await expect(getField(page, 'Unit')).toHaveText('9Z');
  await expect(getField(page, 'Monthly rent')).toHaveValue(/^1,750/);
});

test('a link preselects a unit from beyond the first page', async ({ page, server }) => {
  const { landlord, unit } = await createLargePortfolio(server);
  await openAs(page, server, landlord, `/leases/new?unitId=${unit.id}`);

  await expect(getField(page, 'Property')).toHaveValue(unit.propertyId);
  await expect(getField(page, 'Unit')).toHaveValue(unit.id);
});
