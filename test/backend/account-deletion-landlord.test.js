import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sign } from '../../dev/acting/steps.js';
import {
  DAY_30,
  REQUEST_DATE,
  createPaidRental,
  deleteAccount,
  reachEndOfWithdrawalPeriod,
} from '../support/account-deletion.js';
import { listMailSubjects } from '../support/mail.js';
import { createRental, enableAutopay, renewLease } from '../support/rent-options.js';
import { SAM } from '../support/rentals.js';

test("a deleted landlord's lease ends at the deadline, even when the run is late", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t);
  await landlord.post('/me/deletion');
  await server.travelTo('2027-06-15');
  const { status, endOn } = await tenant.get(`/leases/${lease.id}`);
  assert.deepEqual([status, endOn], ['ended', DAY_30]);
  const { items } = await tenant.get('/charges?kind=rent');
  assert.deepEqual(
    items.map(({ dueOn, amountCents }) => [dueOn, amountCents]),
    [
      ['2027-04-01', 100_000],
      ['2027-03-01', 100_000],
    ],
  );
});

test("a deleted landlord's lease that had not started charges nothing", async (t) => {
  const rental = await createPaidRental(t, { endOn: '2027-04-30' });
  const renewal = await renewLease(rental);
  await deleteAccount(rental.server, rental.landlord);
  await rental.server.travelTo('2027-06-15');
  assert.deepEqual((await renewal.tenant.get(`/leases/${renewal.lease.id}/ledger`)).charges, []);
});

test("tenants are notified of their landlord's removal", async (t) => {
  const { server, landlord } = await createPaidRental(t);
  await deleteAccount(server, landlord);
  const subjects = await listMailSubjects(server, SAM.email);
  assert.ok(subjects.includes('Your landlord has left Gablebook'));
});

test("a deleted landlord's lease keeps its signed document, not an unsigned replacement", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t);
  await landlord.post(`/documents/${lease.documentId}/void`);
  const replacement = await landlord.post('/documents', {
    leaseId: lease.id,
    replacesId: lease.documentId,
    title: 'Lease',
    terms: 'No pets.',
  });
  await landlord.post(`/documents/${replacement.id}/send`);
  await deleteAccount(server, landlord);
  assert.equal((await tenant.get(`/leases/${lease.id}`)).documentId, lease.documentId);
});

test("autopay that fell due before a landlord's deadline is collected, even when the run is late", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t);
  await deleteAccount(server, landlord);
  assert.equal((await tenant.get(`/leases/${lease.id}/ledger`)).balanceCents, 0);
});

test("rent debited on the day of a landlord's deadline falls within the lease", async (t) => {
  const rental = await createRental(t, { dueDay: 9, startOn: '2027-03-09' });
  await enableAutopay(rental);
  await rental.server.travelTo(REQUEST_DATE);
  await reachEndOfWithdrawalPeriod(rental.server, rental.landlord);
  await rental.server.travelTo(DAY_30);
  const { payments, owedBackCents } = await rental.tenant.get(`/leases/${rental.lease.id}/ledger`);
  assert.deepEqual([payments.length, owedBackCents], [2, 0]);
});

test("autopay does not debit the last rent that a landlord's removal makes due early", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t, { dueDay: 20 });
  await deleteAccount(server, landlord);
  const { payments } = await tenant.get(`/leases/${lease.id}/ledger`);
  assert.deepEqual(
    payments.map(({ autopayDueOn }) => autopayDueOn),
    ['2027-03-20'],
  );
});

for (const [leaseState, endOn] of [
  ['a running', '2028-02-29'],
  ['an ended', '2027-04-05'],
]) {
  test(`${leaseState} lease incurs late fees only until its landlord's deadline`, async (t) => {
    const { server, landlord, tenant } = await createRental(t, { graceDays: 10, endOn });
    await server.travelTo(REQUEST_DATE);
    await reachEndOfWithdrawalPeriod(server, landlord);
    await server.travelTo('2027-04-20');
    const { items } = await tenant.get('/charges?kind=late_fee');
    assert.deepEqual(
      items.map(({ dueOn }) => dueOn),
      ['2027-03-12'],
    );
  });
}

test("rent created early on a deleted landlord's lease that had not started is not owed", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t, { startOn: '2027-05-01' });
  await landlord.post(`/leases/${lease.id}/next-rent`);
  await deleteAccount(server, landlord);
  assert.equal((await tenant.get(`/leases/${lease.id}/ledger`)).balanceCents, 0);
});

test("a deleted landlord's signed replacement of an unsigned document stays", async (t) => {
  const { server, landlord, tenant, lease } = await createPaidRental(t);
  const input = { leaseId: lease.id, title: 'Pets', terms: 'One cat.' };
  const original = await landlord.post('/documents', input);
  await landlord.post(`/documents/${original.id}/send`);
  await landlord.post(`/documents/${original.id}/void`);
  const replacement = await landlord.post('/documents', { ...input, replacesId: original.id });
  await landlord.post(`/documents/${replacement.id}/send`);
  for (const signer of [tenant, landlord]) await sign(signer, replacement.id);
  await deleteAccount(server, landlord);
  assert.equal((await tenant.get(`/documents/${replacement.id}`)).status, 'signed');
});
