import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMailSubjects } from '../support/mail.js';
import { DANA, RUTH, SAM, booked, vacantUnit } from '../support/rentals.js';
import { assertRefused, createTenancy, listCharges } from '../support/tenancy.js';

const voidCharge = ({ landlord }, { id }) => landlord.post(`/charges/${id}/void`);

const creditCharge = ({ landlord }, { id }, amountCents) =>
  landlord.post(`/charges/${id}/credits`, { amountCents, note: 'Painted the hall' });

test('a December check corrected in February changes December alone', async (t) => {
  const { server, landlord, receive, reversePayment } = await createTenancy(t, {
    signedOn: '2026-11-20',
    startOn: '2026-12-01',
    today: '2026-12-03',
  });
  const mistypedCheck = await receive(100_000);
  await server.travelTo('2027-02-10');
  await reversePayment(mistypedCheck, 'mistake');
  await receive(10_000, { paidOn: '2026-12-03' });

  assert.deepEqual(await booked(landlord, { to: '2026-12-31' }), { rent: 10_000 });
  assert.deepEqual(await booked(landlord, { from: '2027-01-01' }), {});
});

test('an undone payment stays in the ledger as failed, with the date of the correction', async (t) => {
  const { server, receive, reversePayment, getLedger } = await createTenancy(t);
  const payment = await receive(100_000);
  await server.travelTo('2027-03-04');
  await reversePayment(payment, 'mistake');

  const [{ status, endReason, endedOn }] = (await getLedger()).payments;
  assert.deepEqual([status, endReason, endedOn], ['failed', 'mistake', '2027-03-04']);
});

test('an undone payment incurs the fee that it had prevented, on its usual date', async (t) => {
  const { server, receive, reversePayment, charged } = await createTenancy(t);
  const payment = await receive(100_000);
  await server.travelTo('2027-03-20');
  await reversePayment(payment, 'mistake');

  assert.deepEqual(await charged('late_fee'), [['2027-03-07', 5000]]);
});

test('a bounced check is negative income on the day it bounces', async (t) => {
  const { server, landlord, receive, reversePayment } = await createTenancy(t);
  const check = await receive(100_000);
  await server.travelTo('2027-04-02');

  assert.equal((await reversePayment(check, 'bounced')).status, 'refunded');
  assert.deepEqual(await booked(landlord, { to: '2027-04-01' }), { rent: 100_000 });
  assert.deepEqual(await booked(landlord, { from: '2027-04-02' }), { rent: -100_000 });
});

test('both parties are notified of a bounced check', async (t) => {
  const { server, receive, reversePayment } = await createTenancy(t);
  await reversePayment(await receive(100_000), 'bounced');

  for (const recipient of [DANA, SAM])
    assert.ok(
      (await listMailSubjects(server, recipient.email)).includes('Payment of $1,000.00 bounced'),
    );
});

test('a payment is reversed once', async (t) => {
  const tenancy = await createTenancy(t);
  const check = await tenancy.receive(100_000);
  await tenancy.reversePayment(check, 'bounced');

  await assertRefused(tenancy, () => tenancy.reversePayment(check, 'mistake'), 'already_reversed');
});

test('an online payment cannot be reversed by the landlord', async (t) => {
  const tenancy = await createTenancy(t);
  const payment = await tenancy.pay(100_000);
  await tenancy.server.gatewayReports(payment, 'succeeded');

  await assertRefused(tenancy, () => tenancy.reversePayment(payment, 'mistake'), 'not_offline');
});

test('rent that is part paid and part credited within grace is paid, with no fee', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-03-06' });
  await tenancy.receive(60_000);
  await creditCharge(tenancy, await tenancy.findCharge('rent'), 40_000);
  await tenancy.server.travelTo('2027-03-20');

  assert.equal((await tenancy.findCharge('rent')).status, 'paid');
  assert.deepEqual(await tenancy.charged('late_fee'), []);
  assert.deepEqual(await booked(tenancy.landlord), { rent: 60_000 });
});

test('a credit after grace leaves the fee', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-03-07' });
  await creditCharge(tenancy, await tenancy.findCharge('rent'), 100_000);

  assert.equal((await tenancy.getLedger()).balanceCents, 5000);
});

test('a credit cannot take what is paid or pending', async (t) => {
  const tenancy = await createTenancy(t);
  await tenancy.receive(30_000);
  await tenancy.pay(30_000);
  const rent = await tenancy.findCharge('rent');

  await assertRefused(tenancy, () => creditCharge(tenancy, rent, 40_001), 'exceeds_balance');
});

test('the tenant is notified of a credit', async (t) => {
  const tenancy = await createTenancy(t);
  await creditCharge(tenancy, await tenancy.findCharge('rent'), 40_000);

  const subjects = await listMailSubjects(tenancy.server, SAM.email);
  assert.ok(subjects.includes('Credit of $400.00 for Alder Court · 2B'));
});

test('voided rent takes its unpaid fee with it, and is not charged again', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-03-10' });
  await voidCharge(tenancy, await tenancy.findCharge('rent'));
  await tenancy.server.travelTo('2027-04-01');

  assert.deepEqual(listCharges(await tenancy.getLedger()), [['rent', '2027-04-01', 100_000]]);
});

test('a charge with a payment on it cannot be voided', async (t) => {
  const tenancy = await createTenancy(t);
  await tenancy.receive(100);
  const rent = await tenancy.findCharge('rent');

  await assertRefused(tenancy, () => voidCharge(tenancy, rent), 'charge_has_payments');
});

test('a void charge cannot be credited', async (t) => {
  const tenancy = await createTenancy(t);
  const rent = await voidCharge(tenancy, await tenancy.findCharge('rent'));

  await assertRefused(tenancy, () => creditCharge(tenancy, rent, 100), 'charge_void');
});

test("only the lease's own landlord can correct its ledger or change its term", async (t) => {
  const { server, tenant, lease, receive, findCharge } = await createTenancy(t);
  const { landlord: otherLandlord } = await vacantUnit(server, { owner: RUTH });
  const [payment, rent] = [await receive(100), await findCharge('rent')];
  const requests = [
    ['POST', `/charges/${rent.id}/void`],
    ['POST', `/charges/${rent.id}/credits`, { amountCents: 100, note: 'Gift' }],
    ['POST', `/payments/${payment.id}/reverse`, { reason: 'mistake' }],
    ['POST', `/leases/${lease.id}/end`, { endOn: '2027-03-31' }],
    ['POST', `/leases/${lease.id}/month-to-month`],
    ['GET', `/leases/${lease.id}/deposit-settlement/preview`],
    ['POST', `/leases/${lease.id}/deposit-settlement`, { applyCents: 0 }],
    ['DELETE', `/leases/${lease.id}/deposit-settlement`],
  ];

  for (const request of requests) {
    assert.equal((await tenant.send(...request)).status, 403, request[1]);
    assert.equal((await otherLandlord.send(...request)).status, 404, request[1]);
  }
});
