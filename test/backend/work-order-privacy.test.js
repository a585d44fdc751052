import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinAsLandlord, signLease } from '../../dev/acting/steps.js';
import { getStatusCode, uploadPhoto } from '../support/media.js';
import { renewLease } from '../support/rent-options.js';
import { RUTH, SAM, leaseOut, usualTerms } from '../support/rentals.js';
import { createOrder, listOrderNumbers, setUpTicket } from '../support/work-orders.js';

const PRIVATE_DATA_PATTERN = /\b31337\b|313\.37|Gasket kit|out of warranty|costCents|receipt/i;
const MARCH_ONLY = { endOn: '2027-03-31' };

async function setUpPrivateData(t) {
  const fixture = await setUpTicket(t);
  const { landlord, path } = fixture;
  const receipt = await uploadPhoto(landlord, 'Receipt');
  const notePhoto = await uploadPhoto(landlord, 'Serial number');
  await landlord.post(`${path}/comments`, {
    body: 'It is out of warranty',
    photoIds: [notePhoto.id],
    private: true,
  });
  await landlord.post(`${path}/costs`, {
    description: 'Gasket kit',
    amountCents: 31_337,
    receiptId: receipt.id,
  });
  await landlord.post(`${path}/completion`, {});
  await landlord.post(`${path}/charge`, { amountCents: 5000 });
  return { ...fixture, receipt, notePhoto };
}

test('no response to a tenant holds a cost, a receipt or a private note', async (t) => {
  const { landlord, tenant, lease, path, notePhoto } = await setUpPrivateData(t);
  const responses = JSON.stringify([
    await tenant.get(path),
    await tenant.get('/work-orders'),
    await tenant.get('/home'),
    await tenant.get(`/leases/${lease.id}/ledger`),
    await tenant.post(`${path}/confirmation`),
    await tenant.patch(path, { status: 'open' }),
  ]);
  assert.match(JSON.stringify(await landlord.get(path)), PRIVATE_DATA_PATTERN);
  assert.doesNotMatch(responses, PRIVATE_DATA_PATTERN);
  assert.ok(!responses.includes(notePhoto.id));
});

test('no notice or mail to a tenant holds a cost or a private note', async (t) => {
  const { server, tenant } = await setUpPrivateData(t);
  const messages = JSON.stringify([await tenant.get('/notices'), await server.mailTo(SAM.email)]);
  assert.match(messages, /Repair #1 is completed/);
  assert.doesNotMatch(messages, PRIVATE_DATA_PATTERN);
});

test("a tenant cannot read a receipt or a private note's photo", async (t) => {
  const { tenant, receipt, notePhoto } = await setUpPrivateData(t);
  assert.equal(await getStatusCode(tenant, receipt.url), 404);
  assert.equal(await getStatusCode(tenant, notePhoto.url), 404);
});

test("a tenant's search and filters do not reveal private data", async (t) => {
  const { landlord, tenant, path } = await setUpPrivateData(t);
  await landlord.post(`${path}/costs`, { description: 'Labor', amountCents: 100 });
  for (const filters of [{ search: 'warranty' }, { search: 'gasket' }, { unposted: true }])
    assert.deepEqual(await listOrderNumbers(tenant, filters), []);
});

test("a tenant cannot call the landlord's routes", async (t) => {
  const { tenant, path } = await setUpTicket(t);
  for (const suffix of ['.csv', '/summary', '/overview', '/vendors'])
    assert.equal(await getStatusCode(tenant, `/work-orders${suffix}`), 403);
  for (const action of ['costs', 'expense', 'charge', 'completion'])
    await assert.rejects(tenant.post(`${path}/${action}`, {}), { status: 403 });
  await assert.rejects(tenant.post(`${path}/comments`, { body: 'Secret', private: true }), {
    status: 403,
  });
});

test("the unit's next tenant cannot see the previous lease's ticket or photos", async (t) => {
  const { server, path, ...rental } = await setUpTicket(t, MARCH_ONLY);
  const photo = await uploadPhoto(rental.tenant, 'Sink');
  await rental.tenant.post(`${path}/comments`, { photoIds: [photo.id] });
  const { tenant: nextTenant } = await leaseOut(server, rental, {
    tenants: [RUTH],
    startOn: '2027-04-01',
  });
  await server.travelTo('2027-04-02');

  assert.deepEqual(await listOrderNumbers(nextTenant, { leaseId: rental.lease.id }), []);
  assert.deepEqual((await nextTenant.get('/home')).leases[0].tickets, []);
  assert.equal(await getStatusCode(nextTenant, path), 404);
  assert.equal(await getStatusCode(nextTenant, photo.url), 404);
  await assert.rejects(nextTenant.post(`${path}/comments`, { body: 'Hi' }), { status: 404 });
});

test('a former tenant can neither read nor change the entry note', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t, MARCH_ONLY);
  await server.travelTo('2027-04-02');
  await landlord.patch(path, { entryNote: 'Key is in the lockbox' });

  const responses = [
    await tenant.get(path),
    await tenant.get('/home'),
    await tenant.get('/notices'),
  ];
  assert.doesNotMatch(JSON.stringify(responses), /lockbox/);
  await assert.rejects(tenant.patch(path, { entryNote: null }), { code: 'lease_not_active' });
});

test('a former tenant can still cancel their open ticket', async (t) => {
  const { server, tenant, path } = await setUpTicket(t, MARCH_ONLY);
  await server.travelTo('2027-04-02');
  assert.equal((await tenant.patch(path, { status: 'cancelled' })).status, 'cancelled');
});

test('another landlord can neither read nor change the order', async (t) => {
  const { server, unit, path } = await setUpTicket(t);
  const otherLandlord = await joinAsLandlord(server, RUTH);
  assert.deepEqual(await listOrderNumbers(otherLandlord, { unitId: unit.id }), []);
  assert.equal(await getStatusCode(otherLandlord, path), 404);
  await assert.rejects(otherLandlord.patch(path, { status: 'cancelled' }), { status: 404 });
  await assert.rejects(createOrder(otherLandlord, unit), { status: 404 });
});

test("a landlord's order and its photos are visible to a tenant only while it names their lease", async (t) => {
  const { landlord, tenant, unit, lease } = await setUpTicket(t);
  const photo = await uploadPhoto(landlord, 'Gutter');
  const path = `/work-orders/${(await createOrder(landlord, unit, { photoIds: [photo.id] })).id}`;
  const getStatusCodes = () =>
    Promise.all([path, photo.url].map((url) => getStatusCode(tenant, url)));

  assert.deepEqual(await getStatusCodes(), [404, 404]);
  await landlord.patch(path, { leaseId: lease.id });
  assert.deepEqual(await getStatusCodes(), [200, 200]);
  await landlord.patch(path, { leaseId: null });
  assert.deepEqual(await getStatusCodes(), [404, 404]);
});

test("a comment for one lease's tenants does not follow the order to another lease", async (t) => {
  const { server, ...rental } = await setUpTicket(t, MARCH_ONLY);
  const { landlord, unit, lease } = rental;
  const photo = await uploadPhoto(landlord, 'Carpet');
  const path = `/work-orders/${(await createOrder(landlord, unit, { leaseId: lease.id })).id}`;
  await landlord.post(`${path}/comments`, { body: 'Sam, this stain is new', photoIds: [photo.id] });
  const nextRental = await leaseOut(server, rental, { tenants: [RUTH], startOn: '2027-04-01' });
  await landlord.patch(path, { leaseId: nextRental.lease.id });

  assert.doesNotMatch(JSON.stringify(await nextRental.tenant.get(path)), /stain/);
  assert.equal(await getStatusCode(nextRental.tenant, photo.url), 404);
});

test("a tenant's ticket cannot be moved off their lease", async (t) => {
  const { landlord, path } = await setUpTicket(t);
  await assert.rejects(landlord.patch(path, { leaseId: null }), { code: 'lease_locked' });
});

test('a renewal takes over open tickets and their shared photos on its first day', async (t) => {
  const { server, landlord, tenant, unit, lease, path } = await setUpTicket(t, MARCH_ONLY);
  const sharedPhoto = await uploadPhoto(tenant, 'Sink');
  const privatePhoto = await uploadPhoto(landlord, 'Quote');
  await tenant.post(`${path}/comments`, { photoIds: [sharedPhoto.id] });
  await landlord.post(`${path}/comments`, { photoIds: [privatePhoto.id], private: true });
  const closedOrder = await createOrder(tenant, unit);
  await landlord.patch(`/work-orders/${closedOrder.id}`, { status: 'completed' });
  const renewalTerms = usualTerms(unit, {
    tenants: [RUTH],
    startOn: '2027-04-01',
    previousLeaseId: lease.id,
  });
  const [newTenant] = (await signLease(server, landlord, renewalTerms)).tenants;
  assert.deepEqual(await listOrderNumbers(newTenant), []);

  await server.travelTo('2027-04-01');
  assert.deepEqual(await listOrderNumbers(newTenant), [1]);
  assert.equal(await getStatusCode(newTenant, sharedPhoto.url), 200);
  assert.equal(await getStatusCode(newTenant, privatePhoto.url), 404);
  assert.deepEqual(await listOrderNumbers(tenant), [2]);
});

/** The ticket is completed on March 30, and a renewal with `tenants` has started on April 1. */
async function setUpRenewalAfterRepair(t, tenants) {
  const fixture = await setUpTicket(t, MARCH_ONLY);
  const { server, landlord, path } = fixture;
  await server.travelTo('2027-03-30');
  await landlord.patch(path, { status: 'completed' });
  const { lease: renewal } = await renewLease(fixture, { tenants });
  await server.travelTo('2027-04-02');
  return { ...fixture, renewal };
}

test('a ticket reopened after a renewal has started moves to the renewal', async (t) => {
  const { tenant, renewal, path } = await setUpRenewalAfterRepair(t, [SAM]);
  assert.equal((await tenant.patch(path, { status: 'open' })).leaseId, renewal.id);
});

test("a former tenant's reopened ticket stays with their own lease", async (t) => {
  const { landlord, lease, path } = await setUpRenewalAfterRepair(t, [RUTH]);
  assert.equal((await landlord.patch(path, { status: 'open' })).leaseId, lease.id);
});
