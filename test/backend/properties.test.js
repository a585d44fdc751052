import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALDER_COURT, addUnit, booked, rentedUnit, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

test("a property is tidied as typed, and takes its state's time zone", async (t) => {
  const place = { name: '  Alder   Court ', state: 'california', zip: '94110 1234' };
  const { property } = await vacantUnit(await getTestServer(t), { property: place });
  assert.deepEqual(
    [property.name, property.state, property.zip, property.timeZone],
    ['Alder Court', 'CA', '94110-1234', 'America/Los_Angeles'],
  );
});

test('each bad field is named', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  await assert.rejects(landlord.post('/properties', { ...ALDER_COURT, name: ' ', zip: '12' }), {
    status: 400,
    fields: {
      name: 'Give the property a name.',
      zip: 'A ZIP code has five digits, or five plus four.',
    },
  });
});

test('units are listed in natural order, page by page, and labels are not shared', async (t) => {
  const { landlord, property } = await vacantUnit(await getTestServer(t));
  for (const label of ['10', '1', '9']) await addUnit(landlord, property, { label });
  await assert.rejects(addUnit(landlord, property, { label: '2b' }), { code: 'label_taken' });
  const first = await landlord.get('/units?limit=3');
  const second = await landlord.get(`/units?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ label }) => label),
    ['1', '2B', '9', '10'],
  );
  assert.equal(second.nextCursor, null);
});

test('a property without history is deleted', async (t) => {
  const { landlord, property } = await vacantUnit(await getTestServer(t));
  await landlord.delete(`/properties/${property.id}`);
  assert.deepEqual((await landlord.get('/properties?includeArchived=true')).items, []);
});

test('an active lease blocks deleting, and afterwards its money stays in the books', async (t) => {
  const world = await getTestServer(t, { now: '2027-03-01' });
  const { landlord, property, unit, receive } = await rentedUnit(world, { endOn: '2027-03-31' });
  await receive(100_000);
  await assert.rejects(landlord.delete(`/properties/${property.id}`), { code: 'active_lease' });
  await assert.rejects(landlord.delete(`/units/${unit.id}`), { code: 'active_lease' });

  await world.travelTo('2027-04-01');
  await landlord.delete(`/properties/${property.id}`);
  assert.deepEqual((await landlord.get('/properties')).items, []);
  assert.deepEqual(await booked(landlord, { propertyId: property.id }), { rent: 100_000 });
});
