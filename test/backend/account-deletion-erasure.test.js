import assert from 'node:assert/strict';
import { test } from 'node:test';
import { identifier, sql } from '../../backend/db/sql.js';
import { acceptInvite } from '../../dev/acting/steps.js';
import {
  DAY_30,
  createPaidRental,
  deleteAccount,
  reachEndOfWithdrawalPeriod,
} from '../support/account-deletion.js';
import { uploadPhoto } from '../support/media.js';
import { createRental } from '../support/rent-options.js';
import { ALDER_COURT, RUTH, SAM, addUnit, usualTerms } from '../support/rentals.js';
import { findTablesContaining } from '../support/table-search.js';

// Every column that references a user. `deleted`: no row may reference a deleted user. `retained`:
// rows stay, and reference the anonymized user row. docs/privacy.md gives the reasons.
const USER_REFERENCES = {
  deleted: [
    'applications.owner_id',
    'applications.tenant_id',
    'audience_members.user_id',
    'autopays.tenant_id',
    'credit_enrollments.tenant_id',
    'devices.user_id',
    'lease_tenants.user_id',
    'listings.owner_id',
    'messages.sender_id',
    'notices.user_id',
    'payment_methods.user_id',
  ],
  retained: [
    'documents.owner_id',
    'leases.owner_id',
    'media.uploader_id',
    'payments.payer_id',
    'properties.owner_id',
    'signers.user_id',
    'transactions.owner_id',
    'units.owner_id',
    'unposted_costs.owner_id',
    'work_order_events.author_id',
    'work_orders.created_by',
    'work_orders.owner_id',
  ],
};

/** Returns those of `columns` in which any row holds `userId`. */
async function findColumnsReferencing({ database }, columns, userId) {
  const matches = [];
  for (const name of columns) {
    const [table, column] = name.split('.').map(identifier);
    if (await database.run(sql`select from ${table} where ${column} = ${userId}`))
      matches.push(name);
  }
  return matches;
}

const createPhotoId = async (client, caption) => (await uploadPhoto(client, caption)).id;

/** Has `client` use the features common to both roles. Returns the strings that deletion must erase. */
async function addPersonalData({ server, unit, lease }, client) {
  const { email } = client.user;
  const [messagePhotoId, orderPhotoId, commentPhotoId, unattachedPhotoId] = await Promise.all(
    ['Message', 'Work order', 'A comment', 'Unattached file'].map((caption) =>
      createPhotoId(client, caption),
    ),
  );
  await server.visitor.post('/auth/request', { email });
  await client.put('/me/push-token', { token: 'push-token', platform: 'ios' });
  await client.post(
    `/leases/${lease.id}/messages`,
    { body: 'private message', photoId: messagePhotoId },
    { 'idempotency-key': 'message' },
  );
  const order = await client.post('/work-orders', {
    unitId: unit.id,
    leaseId: lease.id,
    category: 'plumbing',
    description: 'The sink leaks.',
    entryPermitted: true,
    entryNote: 'door code 4711',
    photoIds: [orderPhotoId],
  });
  await client.post(`/work-orders/${order.id}/comments`, {
    body: 'private comment',
    photoIds: [commentPhotoId],
  });
  const [method] = (await client.get('/payment-methods')).items;
  return [
    email,
    method.ref,
    method.label,
    'push-token',
    'private message',
    'private comment',
    'door code 4711',
    messagePhotoId,
    orderPhotoId,
    commentPhotoId,
    unattachedPhotoId,
  ];
}

/** Publishes a listing, and adds a screened application from the tenant's address. */
async function addApplication({ server, landlord, unit }) {
  const listing = await landlord.post('/listings', {
    unitId: unit.id,
    title: 'Sunny flat',
    description: 'Near the park.',
    rentCents: 100_000,
    availableOn: '2027-06-01',
    photoIds: [await createPhotoId(landlord, 'The listing')],
  });
  await landlord.post(`/listings/${listing.id}/publish`);
  await server.visitor.post(`/public/listings/${listing.publicSlug}/applications`, {
    applicantEmail: SAM.email,
    fullName: SAM.name,
    dob: '1990-05-17',
    monthlyIncomeCents: 400_000,
    employer: 'Harbor Bakery',
    priorAddress: '9 Elm Street',
    consent: true,
  });
  const [application] = (await landlord.get('/applications')).items;
  await landlord.post(
    `/applications/${application.id}/screening`,
    {},
    { 'idempotency-key': 'screening' },
  );
  await server.finishWork();
  return {
    listing,
    applicationData: [application.id, '1990-05-17', 'Harbor Bakery', '9 Elm Street'],
  };
}

async function sendAddendum({ landlord, lease }) {
  const input = { leaseId: lease.id, title: 'Pets', terms: 'unsigned terms' };
  const draft = await landlord.post('/documents', input);
  return landlord.post(`/documents/${draft.id}/send`);
}

/** Asserts that each of `texts` is stored before the removal, and nowhere after it. */
async function assertErasedOnDay30(server, client, texts) {
  for (const text of texts)
    assert.notDeepEqual(await findTablesContaining(server, text), [], `${text} was never stored`);
  await server.travelTo(DAY_30);
  for (const text of texts)
    assert.deepEqual(
      { text, tables: await findTablesContaining(server, text) },
      { text, tables: [] },
    );
  assert.deepEqual(
    await findColumnsReferencing(server, USER_REFERENCES.deleted, client.user.id),
    [],
  );
}

test('every column that references a user has a deletion policy', async (t) => {
  const { server } = await createRental(t);
  const references = await server.database.all(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid = 'users'::regclass`);
  assert.deepEqual(
    references.map(({ name }) => name).sort(),
    Object.values(USER_REFERENCES).flat().sort(),
  );
});

test("no table holds a deleted tenant's personal data", async (t) => {
  const rental = await createPaidRental(t);
  const { server, landlord, tenant, property } = rental;
  await reachEndOfWithdrawalPeriod(server, tenant);
  const personalData = await addPersonalData(rental, tenant);
  const { applicationData } = await addApplication(rental);
  const otherUnit = await addUnit(landlord, property, { label: '3A' });
  const draft = await landlord.post('/leases', usualTerms(otherUnit), {
    'idempotency-key': 'draft',
  });
  await landlord.post(`/leases/${draft.id}/send`);

  await assertErasedOnDay30(server, tenant, [...personalData, ...applicationData]);
  assert.deepEqual(await findTablesContaining(server, SAM.name), [
    'documents',
    'lease_tenants',
    'leases',
    'notices',
    'signatures',
    'signers',
    'work_order_events',
  ]);
});

test("no table holds a deleted landlord's personal data", async (t) => {
  const rental = await createPaidRental(t);
  const { server, landlord } = rental;
  await reachEndOfWithdrawalPeriod(server, landlord);
  const personalData = await addPersonalData(rental, landlord);
  const { listing, applicationData } = await addApplication(rental);
  const property = await landlord.post('/properties', { ...ALDER_COURT, street: '7 Unused Lane' });
  const draft = await landlord.post(
    '/leases',
    usualTerms(await addUnit(landlord, property), { tenants: [RUTH] }),
  );
  await landlord.post(`/leases/${draft.id}/send`);
  await sendAddendum(rental);

  await assertErasedOnDay30(server, landlord, [
    ...personalData,
    ...applicationData,
    listing.photoUrls[0].split('/').at(-1),
    listing.publicSlug,
    '7 Unused Lane',
    RUTH.email,
    'unsigned terms',
  ]);
});

for (const [deletedRole, remainingRole] of [
  ['tenant', 'landlord'],
  ['landlord', 'tenant'],
]) {
  test(`the ${remainingRole} keeps the description of a deleted ${deletedRole}'s work order`, async (t) => {
    const rental = await createPaidRental(t);
    const reader = rental[remainingRole];
    await addPersonalData(rental, rental[deletedRole]);
    const [{ id }] = (await reader.get('/work-orders')).items;
    await deleteAccount(rental.server, rental[deletedRole]);

    const { description, photoUrls } = await reader.get(`/work-orders/${id}`);
    assert.deepEqual([description, photoUrls], ['The sink leaks.', []]);
  });
}

test("a deleted landlord's document that was voided before signing is erased", async (t) => {
  const rental = await createPaidRental(t);
  const { server, landlord } = rental;
  await landlord.post(`/documents/${(await sendAddendum(rental)).id}/void`);
  await deleteAccount(server, landlord);
  assert.deepEqual(await findTablesContaining(server, 'unsigned terms'), []);
});

test("a tenant's signature on a deleted landlord's unsigned document expires", async (t) => {
  const rental = await createPaidRental(t);
  const { server, landlord, tenant } = rental;
  const imageId = await createPhotoId(tenant, 'Addendum');
  await tenant.post(`/documents/${(await sendAddendum(rental)).id}/signatures`, {
    typedName: SAM.name,
    imageId,
    consent: true,
  });
  await deleteAccount(server, landlord);
  await server.travelTo('2027-04-20');
  assert.deepEqual(await findTablesContaining(server, imageId), []);
});

test("a deleted tenant's message on a lease that was discarded earlier is erased", async (t) => {
  const { server, landlord, tenant, property } = await createPaidRental(t);
  const unit = await addUnit(landlord, property, { label: '3A' });
  const lease = await landlord.post('/leases', usualTerms(unit));
  await landlord.post(`/leases/${lease.id}/send`);
  await acceptInvite(server, SAM.email);
  await tenant.post(`/leases/${lease.id}/messages`, { body: 'private message' });
  await landlord.delete(`/units/${unit.id}`);
  await deleteAccount(server, tenant);
  assert.deepEqual(await findTablesContaining(server, 'private message'), []);
});
