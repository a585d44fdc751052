import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPhoto } from '../support/media.js';
import { addUnit, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';
import {
  LEAK_DESCRIPTION,
  LEAK_TITLE,
  createOrder,
  listOrderNumbers,
  setUpTicket,
} from '../support/work-orders.js';

test("a tenant's ticket is open, numbered, titled and on their lease", async (t) => {
  const { landlord, lease, path } = await setUpTicket(t);
  const { status, number, title, leaseId, priority } = await landlord.get(path);
  assert.deepEqual(
    { status, number, title, leaseId, priority },
    { status: 'open', number: 1, title: LEAK_TITLE, leaseId: lease.id, priority: 'normal' },
  );
});

test('concurrent orders get consecutive numbers', async (t) => {
  const { landlord, tenant, unit } = await setUpTicket(t);
  await Promise.all(
    [landlord, tenant, landlord, tenant].map((account) => createOrder(account, unit)),
  );
  assert.deepEqual(await listOrderNumbers(landlord), [1, 2, 3, 4, 5]);
});

test('a repeated idempotency key creates one ticket', async (t) => {
  const { tenant, unit } = await setUpTicket(t);
  const body = { unitId: unit.id, category: 'other', description: 'Stuck door' };
  const sendTicket = () => tenant.post('/work-orders', body, { 'idempotency-key': 'ticket' });
  await Promise.all([sendTicket(), sendTicket()]);
  assert.deepEqual(await listOrderNumbers(tenant), [1, 2]);
});

test('a landlord raises an order for a vacant unit or a whole property', async (t) => {
  const { landlord, property, unit } = await vacantUnit(await getTestServer(t));
  assert.equal((await createOrder(landlord, unit)).unitLabel, '2B');
  assert.equal((await createOrder(landlord, null, { propertyId: property.id })).unitId, null);
});

test("a landlord cannot name another unit's lease", async (t) => {
  const { landlord, property, lease } = await setUpTicket(t);
  const otherUnit = await addUnit(landlord, property, { label: '3A' });
  await assert.rejects(createOrder(landlord, otherUnit, { leaseId: lease.id }), { status: 400 });
});

test('a former tenant cannot report a problem', async (t) => {
  const { server, tenant, unit } = await setUpTicket(t, { endOn: '2027-03-31' });
  await server.travelTo('2027-04-01');
  await assert.rejects(createOrder(tenant, unit), { code: 'lease_not_active' });
});

test('the priority sets the target date from the creation date', async (t) => {
  const { server, landlord, order, path } = await setUpTicket(t);
  await server.travelTo('2027-03-05');
  assert.equal(order.targetOn, '2027-03-09');
  assert.equal((await landlord.patch(path, { priority: 'urgent' })).targetOn, '2027-03-03');
  assert.equal((await landlord.patch(path, { priority: 'low' })).targetOn, '2027-03-16');
});

test("the landlord's target date overrides the priority until it is cleared", async (t) => {
  const { landlord, path } = await setUpTicket(t);
  await landlord.patch(path, { targetOn: '2027-04-01' });
  assert.equal((await landlord.patch(path, { priority: 'urgent' })).targetOn, '2027-04-01');
  assert.equal((await landlord.patch(path, { targetOn: null })).targetOn, '2027-03-03');
});

test('case 22: a reopened ticket keeps its photos and first description', async (t) => {
  const { landlord, tenant, unit } = await setUpTicket(t);
  const photos = await Promise.all(
    ['Sink', 'Valve', 'Floor'].map((caption) => uploadPhoto(tenant, caption)),
  );
  const { id } = await createOrder(tenant, unit, { photoIds: photos.map((photo) => photo.id) });
  await landlord.patch(`/work-orders/${id}`, { vendorName: 'Ace Plumbing', status: 'in_progress' });
  await landlord.patch(`/work-orders/${id}`, { status: 'completed' });

  const reopened = await tenant.patch(`/work-orders/${id}`, { status: 'open' });
  assert.equal(reopened.status, 'open');
  assert.equal(reopened.description, LEAK_DESCRIPTION);
  assert.deepEqual(
    reopened.photoUrls,
    photos.map(({ url }) => url),
  );
  for (const url of reopened.photoUrls) assert.equal((await landlord.send('GET', url)).status, 200);
});

test("a landlord cannot rewrite a tenant's description", async (t) => {
  const { landlord, path } = await setUpTicket(t);
  await assert.rejects(landlord.patch(path, { description: 'My fault' }), {
    code: 'tenant_description',
  });
});

test('a tenant can cancel only while the ticket is open', async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  assert.equal((await tenant.patch(path, { status: 'cancelled' })).status, 'cancelled');
  await landlord.patch(path, { status: 'in_progress' });
  await assert.rejects(tenant.patch(path, { status: 'cancelled' }), { code: 'cannot_cancel' });
});

test('a tenant can reopen on the 14th day after completion', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, { status: 'completed' });
  await server.travelTo('2027-03-16');
  assert.equal((await tenant.patch(path, { status: 'open' })).closedOn, null);
});

test('a tenant cannot reopen on the 15th day after completion', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, { status: 'completed' });
  await server.travelTo('2027-03-17');
  await assert.rejects(tenant.patch(path, { status: 'open' }), { code: 'cannot_reopen' });
});

test("a tenant cannot make the landlord's changes", async (t) => {
  const { tenant, path } = await setUpTicket(t);
  for (const change of [{ status: 'completed' }, { priority: 'urgent' }, { vendorPhone: null }])
    await assert.rejects(tenant.patch(path, change), { status: 403 });
});

test("a completed ticket stays on the tenant's Home until it is confirmed", async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  const countHomeTickets = async () => (await tenant.get('/home')).leases[0].tickets.length;
  await landlord.patch(path, { status: 'completed' });
  assert.equal(await countHomeTickets(), 1);
  await tenant.post(`${path}/confirmation`);
  assert.equal(await countHomeTickets(), 0);
});

test('only an active order can be on hold', async (t) => {
  const { landlord, path } = await setUpTicket(t);
  assert.equal((await landlord.patch(path, { holdReason: 'Waiting on part' })).status, 'open');
  assert.equal((await landlord.patch(path, { status: 'completed' })).holdReason, null);
  await assert.rejects(landlord.patch(path, { holdReason: 'Again' }), { code: 'order_closed' });
});

test('an inconsistent visit is rejected on the field at fault', async (t) => {
  const { landlord, path } = await setUpTicket(t);
  const getInvalidFields = async (change) =>
    Object.keys((await landlord.send('PATCH', path, change)).body.error.fields);
  const visitOn = '2027-03-09';
  assert.deepEqual(await getInvalidFields({ visitOn: '2027-03-01' }), ['visitOn']);
  assert.deepEqual(await getInvalidFields({ visitOn, visitEndTime: '11:00' }), ['visitStartTime']);
  assert.deepEqual(
    await getInvalidFields({ visitOn, visitStartTime: '11:00', visitEndTime: '09:00' }),
    ['visitEndTime'],
  );
});

test('concurrent edits to different fields are both kept', async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  await Promise.all([
    landlord.patch(path, { vendorName: 'Ace Plumbing', expected: { vendorName: null } }),
    tenant.patch(path, { entryNote: 'Cat at home', expected: { entryNote: null } }),
  ]);
  const { vendorName, entryNote } = await landlord.get(path);
  assert.deepEqual([vendorName, entryNote], ['Ace Plumbing', 'Cat at home']);
});

test('an edit based on a stale value of the same field is refused', async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  await tenant.patch(path, { status: 'cancelled' });
  await assert.rejects(
    landlord.patch(path, { status: 'in_progress', expected: { status: 'open' } }),
    { code: 'edit_conflict' },
  );
  assert.equal((await landlord.get(path)).status, 'cancelled');
});

test('the timeline records who changed what, and skips unchanged fields', async (t) => {
  const { landlord, path } = await setUpTicket(t);
  const { timeline } = await landlord.patch(path, { status: 'in_progress', priority: 'normal' });
  assert.deepEqual(
    timeline.map(({ authorName, kind, details }) => [authorName, kind, details]),
    [
      ['Sam Ferreira', 'created', { photoCount: 0 }],
      ['Dana Whitfield', 'status', { status: 'in_progress' }],
    ],
  );
});

test('deleting a unit with a work order keeps the order', async (t) => {
  const { landlord, unit } = await vacantUnit(await getTestServer(t));
  const { id } = await createOrder(landlord, unit);
  await landlord.delete(`/units/${unit.id}`);
  assert.equal((await landlord.get(`/work-orders/${id}`)).unitLabel, '2B');
});
