import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinAsLandlord } from '../../dev/acting/steps.js';
import {
  ALDER_COURT,
  DANA,
  RUTH,
  SAM,
  addUnit,
  booked,
  leaseOut,
  rentedUnit,
} from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

async function inMarch(t, terms, options) {
  const world = await getTestServer(t, options);
  const rental = await rentedUnit(world, terms);
  await world.setProviders({ payments: 'hold' });
  await world.travelTo('2027-03-01');
  return { world, ...rental };
}

test('a payment is pending until the gateway confirms it, and then is income', async (t) => {
  const { world, landlord, pay, ledger } = await inMarch(t);
  const payment = await pay(100_000);
  assert.equal(payment.status, 'pending');
  const waiting = await ledger();
  assert.deepEqual(
    [waiting.balanceCents, waiting.pendingCents, waiting.payableCents],
    [100_000, 100_000, 0],
  );
  assert.deepEqual(await booked(landlord), {});

  await world.gatewayReports(payment, 'succeeded');
  const { balanceCents, charges } = await ledger();
  assert.deepEqual([balanceCents, charges[0].status, charges[0].paidCents], [0, 'paid', 100_000]);
  assert.deepEqual(payment.chargeIds, [charges[0].id]);
  assert.deepEqual(await booked(landlord), { rent: 100_000 });
});

test('rent and deposit paid together: only the rent is earned, and the deposit is held', async (t) => {
  const { world, landlord, pay, ledger } = await inMarch(t, {
    rentCents: 80_000,
    depositCents: 80_000,
  });
  await world.gatewayReports(await pay(160_000), 'succeeded');
  assert.deepEqual(await booked(landlord), { rent: 80_000, security_deposit: 80_000 });
  assert.equal((await ledger()).depositHeldCents, 80_000);
});

test('one payment for rent, a fee and a repair bill books each kind apart', async (t) => {
  const { world, landlord, charge, receive } = await inMarch(t);
  await world.travelTo('2027-03-08');
  await charge(12_000);
  await receive(117_000);
  assert.deepEqual(await booked(landlord), { rent: 100_000, late_fee: 5000, other_income: 12_000 });
});

test('a returned payment reopens the rent and draws the fee once, however often it is reported', async (t) => {
  const { world, landlord, pay, ledger, charged } = await inMarch(t);
  await world.travelTo('2027-03-03');
  const payment = await pay(100_000);
  await world.travelTo('2027-03-05');
  await world.gatewayReports(payment, 'succeeded');
  await world.travelTo('2027-03-09');
  for (const status of ['failed', 'refunded', 'succeeded'])
    await world.gatewayReports(payment, status);

  const { balanceCents, payments } = await ledger();
  assert.deepEqual([balanceCents, payments[0].status], [105_000, 'refunded']);
  assert.deepEqual(await charged('late_fee'), [['2027-03-09', 5000]]);
  assert.deepEqual(await booked(landlord), { rent: 0 });
  assert.deepEqual(await booked(landlord, { to: '2027-03-08' }), { rent: 100_000 });
  for (const { email } of [DANA, SAM]) {
    assert.equal(
      (await world.mailTo(email)).filter(({ subject }) => /returned/.test(subject)).length,
      1,
    );
  }
});

test('of two roommates who pay at the same moment, one is refused', async (t) => {
  const { tenants, pay, ledger } = await inMarch(t, { tenants: [SAM, RUTH] });
  const results = await Promise.allSettled(tenants.map((tenant) => pay(100_000, tenant)));
  assert.deepEqual(results.map(({ value, reason }) => value?.status ?? reason.code).sort(), [
    'exceeds_balance',
    'pending',
  ]);
  assert.equal((await ledger()).pendingCents, 100_000);
});

test('a payment is at least $1, at most the balance, and never dated ahead', async (t) => {
  const { pay, receive, ledger } = await inMarch(t);
  await assert.rejects(pay(99), {
    status: 400,
    fields: { amountCents: 'The amount must be at least $1.00.' },
  });
  await assert.rejects(pay(100_001), {
    status: 409,
    code: 'exceeds_balance',
    message: /cannot exceed balance/,
  });
  await assert.rejects(receive(100, { paidOn: '2027-03-02' }), { status: 400, message: /future/ });
  assert.deepEqual((await ledger()).payments, []);
});

test('a failed payment frees its charges, and books nothing', async (t) => {
  const { world, landlord, pay, ledger } = await inMarch(t);
  await world.setProviders({ payments: 'fail' });
  await pay(100_000);
  await world.finishWork();
  const { payableCents, payments } = await ledger();
  assert.deepEqual([payableCents, payments[0].status], [100_000, 'failed']);
  assert.deepEqual(await booked(landlord), {});
});

test('a landlord can aim a payment at chosen charges', async (t) => {
  const { landlord, charge, receive } = await inMarch(t);
  const bill = await charge(12_000);
  await assert.rejects(receive(12_001, { chargeIds: [bill.id] }), { code: 'exceeds_balance' });
  await receive(12_000, { chargeIds: [bill.id] });
  assert.deepEqual(await booked(landlord), { other_income: 12_000 });
});

test('a repeat with the same idempotency key gets the first answer and pays nothing more', async (t) => {
  const { tenant, lease, ledger } = await inMarch(t);
  const order = {
    leaseId: lease.id,
    amountCents: 30_000,
    method: 'ach',
    paymentMethodRef: tenant.bankRef,
  };
  const send = (body) => tenant.post('/payments', body, { 'idempotency-key': 'one tap' });
  const [first, second] = await Promise.all([send(order), send(order)]);
  assert.deepEqual(second, first);
  await assert.rejects(send({ ...order, amountCents: 40_000 }), { code: 'already_saved' });
  assert.equal((await ledger()).pendingCents, 30_000);
});

test('a callback that the gateway did not sign is not believed', async (t) => {
  const { world, tenant, pay } = await inMarch(t);
  const { id } = await pay(100_000);
  const event = { type: 'payment', paymentId: id, status: 'succeeded' };
  await assert.rejects(world.visitor.post('/callbacks/payments', event), {
    status: 400,
    code: 'unverified',
  });
  assert.equal((await tenant.get(`/payments/${id}`)).status, 'pending');
});

test("paying online needs the landlord's payout account", async (t) => {
  const world = await getTestServer(t, { now: '2027-03-01' });
  const landlord = await joinAsLandlord(world, DANA);
  const unit = await addUnit(landlord, await landlord.post('/properties', ALDER_COURT));
  const { pay } = await leaseOut(world, { landlord, unit });
  await assert.rejects(pay(100_000), { status: 409, code: 'no_payout_account' });
});

test("a payment's notice names the roommate who paid", async (t) => {
  const { world: server, pay, tenants } = await inMarch(t, { tenants: [SAM, RUTH] });
  await server.gatewayReports(await pay(50_000, tenants[1]), 'succeeded');

  const [{ text }] = await server.mailTo(DANA.email);
  assert.match(text, /^Payment of \$500\.00 from Ruth Okafor for /);
});
