import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUnit, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

test('the lease list matches every search term against tenant, property and unit', async (t) => {
  const { landlord, property, unit } = await vacantUnit(await getTestServer(t));
  const otherUnit = await addUnit(landlord, property, { label: '3A' });
  await landlord.post('/leases', usualTerms(unit));
  await landlord.post('/leases', usualTerms(otherUnit, { tenants: [{ name: "Pat O'Neil" }] }));
  const searchUnitLabels = async (search) => {
    const { items } = await landlord.get(`/leases?${new URLSearchParams({ search })}`);
    return items.map(({ unitLabel }) => unitLabel);
  };

  assert.deepEqual(await searchUnitLabels(' FERREIRA  sam '), ['2B']);
  assert.deepEqual(await searchUnitLabels('alder 3a'), ['3A']);
  assert.deepEqual(await searchUnitLabels('o’neil'), ['3A']);
  assert.deepEqual(await searchUnitLabels('%'), []);
});

test('lease, thread and entry searches ignore accents, however they are encoded', async (t) => {
  const server = await getTestServer(t);
  const tenants = [{ name: 'José Núñez', email: 'jose@example.com' }];
  const { landlord, receive } = await rentedUnit(server, { tenants });
  await server.travelTo('2027-03-01');
  await receive(100_000);

  for (const path of ['/leases', '/threads', '/transactions']) {
    for (const search of ['jose nunez', 'JOSÉ', 'Núñez'.normalize('NFD')]) {
      const { items } = await landlord.get(`${path}?${new URLSearchParams({ search })}`);
      assert.equal(items.length, 1, `${path} ${search}`);
    }
  }
});
