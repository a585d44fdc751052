import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterPaperLease } from '../../dev/acting/steps.js';
import { RUTH, booked, usualTerms } from '../support/rentals.js';
import { assertRefused, createTenancy, listCharges } from '../support/tenancy.js';

const NO_FEE = { lateFeeValue: 0 };

const continueMonthToMonth = ({ landlord, lease }) =>
  landlord.post(`/leases/${lease.id}/month-to-month`);

const endWithCredit = ({ landlord, lease }, endOn) =>
  landlord.post(`/leases/${lease.id}/end`, { endOn, creditUnusedDays: true });

test('a unit is occupied from the first day of its lease through the last', async (t) => {
  const { server, landlord, unit } = await createTenancy(t, {
    today: '2027-02-28',
    endOn: '2027-03-31',
  });
  const statuses = [];
  for (const date of ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01']) {
    await server.travelTo(date);
    statuses.push((await landlord.get(`/units/${unit.id}`)).status);
  }

  assert.deepEqual(statuses, ['vacant', 'occupied', 'occupied', 'vacant']);
});

test('a former tenant can still pay what they owe', async (t) => {
  const { tenant, lease, pay } = await createTenancy(t, {
    today: '2027-05-10',
    endOn: '2027-03-31',
  });

  assert.equal((await tenant.get(`/leases/${lease.id}`)).status, 'ended');
  assert.equal((await pay(105_000)).status, 'pending');
});

test('a month-to-month lease is billed past its end date until it is ended', async (t) => {
  const { server, endLease, charged } = await createTenancy(t, {
    today: '2027-04-10',
    endOn: '2027-03-31',
    monthToMonth: true,
  });
  await endLease('2027-05-10');
  await server.travelTo('2027-07-01');

  assert.deepEqual(await charged('rent'), [
    ['2027-03-01', 100_000],
    ['2027-04-01', 100_000],
    ['2027-05-01', 32_258],
  ]);
});

test('a fixed-term lease that continues month to month is billed full rents', async (t) => {
  const tenancy = await createTenancy(t, { endOn: '2027-04-10' });
  await continueMonthToMonth(tenancy);
  await tenancy.server.travelTo('2027-05-01');

  assert.deepEqual(await tenancy.charged('rent'), [
    ['2027-03-01', 100_000],
    ['2027-04-01', 100_000],
    ['2027-05-01', 100_000],
  ]);
});

test('a lease whose last part period is charged cannot continue month to month', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-04-02', endOn: '2027-04-10' });

  await assertRefused(tenancy, () => continueMonthToMonth(tenancy), 'last_rent_charged');
});

test('an ended lease cannot continue month to month', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-04-01', endOn: '2027-03-31' });

  await assertRefused(tenancy, () => continueMonthToMonth(tenancy), 'lease_ended');
});

test('a lease cannot continue month to month into the next lease', async (t) => {
  const tenancy = await createTenancy(t, { endOn: '2027-03-31' });
  const nextTerms = usualTerms(tenancy.unit, { tenants: [RUTH], startOn: '2027-06-01' });
  await enterPaperLease(tenancy.landlord, nextTerms);

  await assertRefused(tenancy, () => continueMonthToMonth(tenancy), 'lease_overlaps');
});

test('ending early voids later unpaid rent with its fee, and keeps the period it cuts', async (t) => {
  const { endLease, getLedger } = await createTenancy(t, { today: '2027-04-10' });
  await endLease('2027-03-20');

  assert.deepEqual(listCharges(await getLedger()), [
    ['rent', '2027-03-01', 100_000],
    ['late_fee', '2027-03-07', 5000],
  ]);
});

test('rent paid for a period after the end is owed back, and its rest is not owed', async (t) => {
  const { receive, endLease, getLedger } = await createTenancy(t, NO_FEE);
  await receive(140_000, { withNextRent: true });
  await endLease('2027-03-31');

  const { owedBackCents, balanceCents } = await getLedger();
  assert.deepEqual({ owedBackCents, balanceCents }, { owedBackCents: 40_000, balanceCents: 0 });
});

test('refunding a prepayment clears what is owed back and reverses its income', async (t) => {
  const { landlord, receive, endLease, reversePayment, getLedger } = await createTenancy(t);
  await receive(100_000);
  const prepayment = await receive(100_000, { withNextRent: true });
  await endLease('2027-03-31');
  await reversePayment(prepayment, 'refunded');

  const { owedBackCents, balanceCents } = await getLedger();
  assert.deepEqual({ owedBackCents, balanceCents }, { owedBackCents: 0, balanceCents: 0 });
  assert.deepEqual(await booked(landlord), { rent: 100_000 });
});

test('rent after the end is voided once its pending payment fails', async (t) => {
  const { server, pay, receive, endLease, findCharge } = await createTenancy(t, NO_FEE);
  await receive(100_000);
  await server.travelTo('2027-04-01');
  const payment = await pay(100_000);
  await endLease('2027-03-31');
  await server.gatewayReports(payment, 'failed');

  assert.equal((await findCharge('rent', '2027-04-01')).status, 'void');
});

test('the unused days are credited on request', async (t) => {
  const tenancy = await createTenancy(t);
  await endWithCredit(tenancy, '2027-03-20');

  const { balanceCents, credits } = await tenancy.getLedger();
  assert.deepEqual([balanceCents, credits[0].note], [64_516, '11 unused days']);
});

test('ending twice credits each unused day once', async (t) => {
  const tenancy = await createTenancy(t);
  await endWithCredit(tenancy, '2027-03-20');
  await endWithCredit(tenancy, '2027-03-20');
  await endWithCredit(tenancy, '2027-03-10');

  assert.equal((await tenancy.getLedger()).balanceCents, 32_258);
});

test('the credit for unused days is at most the unpaid rent', async (t) => {
  const tenancy = await createTenancy(t);
  await tenancy.receive(90_000);
  await endWithCredit(tenancy, '2027-03-20');

  assert.equal((await tenancy.findCharge('rent')).creditedCents, 10_000);
});

test('an unpaid deposit is credited on the last day', async (t) => {
  const { getLedger } = await createTenancy(t, {
    today: '2027-04-15',
    endOn: '2027-03-31',
    depositCents: 80_000,
  });

  const [{ creditedOn, amountCents }] = (await getLedger()).credits;
  assert.deepEqual([creditedOn, amountCents], ['2027-03-31', 80_000]);
});

test('an end date outside the term is refused', async (t) => {
  const tenancy = await createTenancy(t);

  await assertRefused(tenancy, () => tenancy.endLease('2027-02-28'), 'ends_before_start');
  await assertRefused(tenancy, () => tenancy.endLease('2028-03-01'), 'ends_after_term');
});

/** Ends a lease on April 12 as of April 3, which moves April's rent from the 15th to the 3rd. */
async function createBackdatedEnding(t) {
  const tenancy = await createTenancy(t, { today: '2027-03-15', dueDay: 15 });
  await tenancy.receive(100_000);
  await tenancy.server.travelTo('2027-04-12');
  await tenancy.endLease('2027-04-03');
  return tenancy;
}

test('grace restarts for a last rent that a backdated end makes due in the past', async (t) => {
  const { server, charged } = await createBackdatedEnding(t);

  await server.travelTo('2027-04-30');

  assert.deepEqual((await charged('rent')).at(-1), ['2027-04-03', 10_000]);
  assert.deepEqual(await charged('late_fee'), [['2027-04-18', 5000]]);
});

test('the overdue reminder for such a rent follows its restarted grace', async (t) => {
  const { server, landlord } = await createBackdatedEnding(t);

  await server.travelTo('2027-04-18');

  const [{ kind, sendOn }] = (await landlord.get('/reminders')).items;
  assert.deepEqual({ kind, sendOn }, { kind: 'overdue', sendOn: '2027-04-18' });
});
