import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contextOf } from '../../backend/context.js';
import { leasesWithIds } from '../../backend/features/leases/queries.js';
import { catchUp } from '../../backend/features/ledger/catch-up.js';
import { loadLedgers } from '../../backend/features/ledger/load.js';
import { addMethod } from '../../dev/acting/steps.js';
import { retryFailedJobs } from '../support/job-queue.js';
import { listMailSubjects } from '../support/mail.js';
import { createRental, enableAutopay, renewLease } from '../support/rent-options.js';
import { DANA, RUTH, SAM } from '../support/rentals.js';
import { runScheduleConcurrently } from '../support/scheduled-run.js';

async function createAutopayRental(t, terms) {
  const rental = await createRental(t, terms);
  await enableAutopay(rental);
  return { ...rental, path: `/leases/${rental.lease.id}/autopay` };
}

/** Returns the autopay payments of `lease` as `[autopayDueOn, amountCents, status]`. */
async function listDebits({ landlord, lease }) {
  const { payments } = await landlord.get(`/leases/${lease.id}/ledger`);
  return payments
    .filter(({ autopayDueOn }) => autopayDueOn)
    .map(({ autopayDueOn, amountCents, status }) => [autopayDueOn, amountCents, status]);
}

test('autopay pays the rent on its due date and not before', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.server.travelTo('2027-02-28');
  assert.deepEqual(await listDebits(rental), []);
  await rental.server.travelTo('2027-03-01');
  assert.deepEqual(await listDebits(rental), [['2027-03-01', 100_000, 'succeeded']]);
});

test('autopay takes the unreserved remainder of every charge due by the due date', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.server.setProviders({ payments: 'hold' });
  await rental.charge(12_000, { dueOn: '2027-02-25' });
  await rental.charge(7000, { dueOn: '2027-03-02' });
  await rental.pay(2000);
  await rental.server.travelTo('2027-03-01');
  assert.deepEqual(await listDebits(rental), [['2027-03-01', 110_000, 'pending']]);
});

test('autopay takes nothing when the rent was paid early', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.tenant.post(`/leases/${rental.lease.id}/next-rent`);
  await rental.pay(100_000);
  await rental.server.travelTo('2027-03-01');
  assert.deepEqual(await listDebits(rental), []);
});

test('concurrent scheduled runs debit once', async (t) => {
  const { server } = await createAutopayRental(t);
  await runScheduleConcurrently(server, '2027-03-01');
  assert.equal((await server.store.list('debits')).length, 1);
});

test('debits delayed by downtime incur no late fee', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.server.travelTo('2027-04-20');
  assert.deepEqual(await listDebits(rental), [
    ['2027-03-01', 100_000, 'succeeded'],
    ['2027-04-01', 100_000, 'succeeded'],
  ]);
  assert.deepEqual(await rental.charged('late_fee'), []);
});

test('a failed debit notifies the tenant and the landlord once', async (t) => {
  const { server } = await createAutopayRental(t);
  await server.setProviders({ payments: 'fail' });
  await server.travelTo('2027-03-01');
  for (const { email } of [SAM, DANA]) {
    const subjects = await listMailSubjects(server, email);
    assert.deepEqual(
      subjects.filter((subject) => subject.includes('failed')),
      ['Autopay payment of $1,000.00 failed'],
    );
  }
});

test('after a failed debit autopay stays on and next runs on the following due date', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.server.setProviders({ payments: 'fail' });
  await rental.server.travelTo('2027-03-01');
  await rental.server.setProviders({ payments: 'succeed' });
  await rental.server.travelTo('2027-03-02');
  await rental.server.travelTo('2027-04-01');
  assert.deepEqual(await listDebits(rental), [
    ['2027-03-01', 100_000, 'failed'],
    ['2027-04-01', 205_000, 'succeeded'],
  ]);
});

test('Home names the first debit date before autopay is enabled', async (t) => {
  const { tenant } = await createRental(t);
  const { autopay } = (await tenant.get('/home')).leases[0];
  assert.deepEqual([autopay.active, autopay.nextDebitOn], [false, '2027-03-01']);
});

test('enabling autopay on a due date starts with the next one', async (t) => {
  const rental = await createRental(t);
  await rental.server.travelTo('2027-03-01');
  assert.equal((await enableAutopay(rental)).nextDebitOn, '2027-04-01');
  await rental.server.travelTo('2027-03-02');
  assert.deepEqual(await listDebits(rental), []);
});

test('disabled autopay debits nothing', async (t) => {
  const rental = await createAutopayRental(t);
  await rental.tenant.put(rental.path, { active: false });
  await rental.server.travelTo('2027-03-01');
  assert.deepEqual(await listDebits(rental), []);
});

test('a changed payment method is used for the next debit', async (t) => {
  const { server, tenant, path } = await createAutopayRental(t);
  const paymentMethodRef = await addMethod(server, tenant, 'card');
  await tenant.put(path, { active: true, paymentMethodRef });
  await server.travelTo('2027-03-01');
  const [debit] = await server.store.list('debits');
  assert.deepEqual([debit.method, debit.paymentMethodRef], ['card', paymentMethodRef]);
});

test('a roommate sees who has autopay on, but not the payment method', async (t) => {
  const { tenants } = await createAutopayRental(t, { tenants: [SAM, RUTH] });
  const { autopay } = (await tenants[1].get('/home')).leases[0];
  assert.deepEqual(
    [autopay.active, autopay.tenantName, autopay.paymentMethodRef, autopay.methodLabel],
    [true, SAM.name, null, null],
  );
});

test("a roommate cannot replace or disable another tenant's autopay", async (t) => {
  const { tenants, lease, path } = await createAutopayRental(t, { tenants: [SAM, RUTH] });
  const expected = { status: 409, code: 'autopay_taken' };
  await assert.rejects(enableAutopay({ lease, tenant: tenants[1] }), expected);
  await assert.rejects(tenants[1].put(path, { active: false }), expected);
});

test("autopay requires one of the tenant's own payment methods", async (t) => {
  const { tenants, lease } = await createRental(t, { tenants: [SAM, RUTH] });
  const path = `/leases/${lease.id}/autopay`;
  await assert.rejects(tenants[0].put(path, { active: true }), { status: 400 });
  const input = { active: true, paymentMethodRef: tenants[1].bankRef };
  await assert.rejects(tenants[0].put(path, input), { status: 404 });
});

test('a landlord cannot change autopay', async (t) => {
  const { landlord, path } = await createAutopayRental(t);
  await assert.rejects(landlord.put(path, { active: false }), { status: 403 });
});

test('autopay does not run for prepaid rent of a period after the lease ended', async (t) => {
  const rental = await createAutopayRental(t);
  const { server, landlord, lease } = rental;
  await server.travelTo('2027-03-25');
  await landlord.post(`/leases/${lease.id}/next-rent`);
  await rental.receive(10_000);
  await landlord.post(`/leases/${lease.id}/end`, { endOn: '2027-03-31' });
  await rental.charge(60_000, { dueOn: '2027-03-31' });
  await server.travelTo('2027-04-01');
  assert.deepEqual(await listDebits(rental), [['2027-03-01', 100_000, 'succeeded']]);
});

test('removing the payment method that autopay uses disables autopay', async (t) => {
  const rental = await createAutopayRental(t);
  const [method] = (await rental.tenant.get('/payment-methods')).items;
  assert.equal(method.isUsedByAutopay, true);
  await rental.tenant.delete(`/payment-methods/${method.id}`);
  await rental.server.travelTo('2027-03-01');
  assert.deepEqual(await listDebits(rental), []);
});

test('removing another payment method leaves autopay on', async (t) => {
  const { server, tenant, path } = await createAutopayRental(t);
  await addMethod(server, tenant, 'card');
  const [card] = (await tenant.get('/payment-methods?method=card')).items;
  await tenant.delete(`/payment-methods/${card.id}`);
  assert.equal((await tenant.get(path)).active, true);
});

test("a tenant cannot remove another user's payment method", async (t) => {
  const { tenants } = await createRental(t, { tenants: [SAM, RUTH] });
  const [method] = (await tenants[0].get('/payment-methods')).items;
  await assert.rejects(tenants[1].delete(`/payment-methods/${method.id}`), { status: 404 });
});

const MARCH_ONLY = { endOn: '2027-03-31' };

test('a renewal takes over autopay in time for its first rent, even after downtime', async (t) => {
  const rental = await createAutopayRental(t, MARCH_ONLY);
  const renewal = await renewLease(rental);
  await rental.server.travelTo('2027-04-10');
  assert.deepEqual(await listDebits(rental), [['2027-03-01', 100_000, 'succeeded']]);
  assert.deepEqual(await listDebits(renewal), [['2027-04-01', 110_000, 'succeeded']]);
  assert.deepEqual(await renewal.charged('late_fee'), []);
});

test('a renewal shows the inherited autopay before it starts', async (t) => {
  const { tenant, lease } = await renewLease(await createAutopayRental(t, MARCH_ONLY));
  const { active, nextDebitOn } = await tenant.get(`/leases/${lease.id}/autopay`);
  assert.deepEqual([active, nextDebitOn], [true, '2027-04-01']);
});

test('autopay disabled on a renewal before it starts stays disabled', async (t) => {
  const renewal = await renewLease(await createAutopayRental(t, MARCH_ONLY));
  await renewal.tenant.put(`/leases/${renewal.lease.id}/autopay`, { active: false });
  await renewal.server.travelTo('2027-04-01');
  assert.deepEqual(await listDebits(renewal), []);
});

test('a renewal does not take over the autopay of a tenant who leaves', async (t) => {
  const rental = await createAutopayRental(t, { ...MARCH_ONLY, tenants: [SAM, RUTH] });
  const renewal = await renewLease(rental, { tenants: [RUTH] });
  await rental.server.travelTo('2027-04-01');
  assert.deepEqual(await listDebits(renewal), []);
});

test('signing a backdated renewal causes no immediate debit', async (t) => {
  const rental = await createAutopayRental(t, MARCH_ONLY);
  await rental.server.travelTo('2027-04-10');
  assert.deepEqual(await listDebits(await renewLease(rental)), []);
});

test('a debit replayed from an earlier database state has the same payment id', async (t) => {
  const { server, lease, ledger } = await createAutopayRental(t);
  const ctx = contextOf(server);
  const [backup] = await loadLedgers(ctx, await leasesWithIds(ctx, [lease.id]));
  await server.travelTo('2027-03-01');
  catchUp({ ...backup, today: '2027-03-02' });
  assert.equal(backup.payments[0].id, (await ledger()).payments[0].id);
});

test('a retried debit sends the same order after the payout account is replaced', async (t) => {
  const { server, landlord } = await createAutopayRental(t);
  const createPayment = t.mock.method(server.providers.paymentGateway, 'createPayment');
  createPayment.mock.mockImplementationOnce(async () => {
    await addMethod(server, landlord, 'payout');
    throw new Error('Gateway timeout');
  });
  await server.travelTo('2027-03-01');
  await retryFailedJobs(server);
  const [firstCall, secondCall] = createPayment.mock.calls;
  assert.deepEqual(secondCall.arguments, firstCall.arguments);
});

test('a payment method is no longer marked as used by autopay once the lease has ended', async (t) => {
  const { server, tenant } = await createAutopayRental(t, MARCH_ONLY);
  await server.travelTo('2027-04-01');
  assert.equal((await tenant.get('/payment-methods')).items[0].isUsedByAutopay, false);
});
