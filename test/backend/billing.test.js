import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DANA, SAM, booked, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import { runScheduleConcurrently } from '../support/scheduled-run.js';
import { createTenancy, listCharges } from '../support/tenancy.js';
import { getTestServer } from '../support/test-server.js';

test('concurrent scheduled runs create each charge once', async (t) => {
  const { server, lease } = await createTenancy(t, { today: '2027-02-28' });
  await runScheduleConcurrently(server, '2027-04-02');

  const landlord = await server.signIn(DANA.email);
  assert.deepEqual(listCharges(await landlord.get(`/leases/${lease.id}/ledger`)), [
    ['rent', '2027-03-01', 100_000],
    ['late_fee', '2027-03-07', 5000],
    ['rent', '2027-04-01', 100_000],
  ]);
});

test('billFrom defaults to the start, unless that is over a month ago', async (t) => {
  const server = await getTestServer(t, { now: '2027-06-05' });
  const { landlord, unit } = await vacantUnit(server);
  const getBillFrom = async (startOn) =>
    (await landlord.post('/leases', usualTerms(unit, { startOn }))).billFrom;

  assert.equal(await getBillFrom('2027-05-05'), '2027-05-05');
  assert.equal(await getBillFrom('2027-05-04'), '2027-06-05');
});

test('the deposit of a lease signed ahead is due on its first day', async (t) => {
  const { getLedger } = await createTenancy(t, { today: '2027-02-20', depositCents: 80_000 });

  assert.deepEqual(listCharges(await getLedger()), [['deposit', '2027-03-01', 80_000]]);
});

test('a lease has no late fee until the landlord sets one', async (t) => {
  const { charged } = await createTenancy(t, {
    today: '2027-03-30',
    lateFeeType: undefined,
    lateFeeValue: undefined,
  });

  assert.deepEqual(await charged('late_fee'), []);
});

test("a percent fee on prorated rent is a share of the lease's full rent", async (t) => {
  const { charged } = await createTenancy(t, { today: '2027-03-30', startOn: '2027-03-16' });

  assert.deepEqual(await charged('late_fee'), [['2027-03-22', 5000]]);
});

test('a manual charge falls due in ten days, and the tenant is notified at once', async (t) => {
  const { server, charge } = await createTenancy(t);
  await charge(12_000, { note: 'New key' });

  const [{ text }] = await server.mailTo(SAM.email);
  assert.match(text, /New key.*due Mar 11, 2027: \$120\.00/);
});

test("a payment's income entry cannot be edited or deleted", async (t) => {
  const { landlord, receive } = await createTenancy(t);
  await receive(100_000);
  const path = `/transactions/${(await landlord.get('/transactions')).items[0].id}`;

  await assert.rejects(landlord.patch(path, { amountCents: 1 }), { code: 'booked_by_payment' });
  await assert.rejects(landlord.delete(path), { code: 'booked_by_payment' });
});

test('a payment confirmed in the next month is income on the day it started', async (t) => {
  const { server, landlord, pay } = await createTenancy(t, { today: '2027-03-31' });
  const payment = await pay(100_000);
  await server.travelTo('2027-04-03');
  await server.gatewayReports(payment, 'succeeded');

  assert.deepEqual(await booked(landlord, { to: '2027-03-31' }), { rent: 100_000 });
});

for (const [callbacks, expectedStatus] of [
  [['succeeded', 'failed'], 'refunded'],
  [['failed', 'succeeded'], 'failed'],
  [['refunded', 'succeeded'], 'refunded'],
]) {
  test(`the callbacks ${callbacks.join(', ')} leave a payment ${expectedStatus}`, async (t) => {
    const { server, pay, getLedger } = await createTenancy(t);
    const payment = await pay(100_000);
    for (const status of callbacks) await server.gatewayReports(payment, status);

    const { payments, balanceCents } = await getLedger();
    assert.deepEqual([payments[0].status, balanceCents], [expectedStatus, 100_000]);
  });
}

test('a callback that arrives before createPayment returns is kept', async (t) => {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const { pay, ledger } = await rentedUnit(server);
  server.providers.paymentGateway.createPayment = async ({ paymentId }) => {
    await server.callbacks.send('payments', { type: 'payment', paymentId, status: 'succeeded' });
    return { processorRef: 'pay_1' };
  };
  await pay(100_000);
  await server.finishWork();

  const [{ status, processorRef }] = (await ledger()).payments;
  assert.deepEqual([status, processorRef], ['succeeded', 'pay_1']);
});

test('after a gateway timeout the payment is retried with the same id', async (t) => {
  const { server, pay } = await createTenancy(t);
  const requestedIds = [];
  server.providers.paymentGateway.createPayment = async ({ paymentId }) => {
    requestedIds.push(paymentId);
    if (requestedIds.length === 1) throw new Error('Gateway timeout');
    return { processorRef: 'pay_1' };
  };
  const payment = await pay(100_000);
  await server.travelTo('2027-03-02');

  assert.deepEqual(requestedIds, [payment.id, payment.id]);
  server.loggedErrors.length = 0;
});
