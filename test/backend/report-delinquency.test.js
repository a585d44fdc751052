import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterPaperLease } from '../../dev/acting/steps.js';
import { assertFields } from '../support/assert-fields.js';
import { ALDER_COURT, SAM, addUnit, usualTerms } from '../support/rentals.js';
import { addMarchLease, fetchReport, splitCsvLines, startWithLease } from '../support/reports.js';

const fetchRows = async (landlord, filters) =>
  (await fetchReport(landlord, 'delinquency', filters)).rows;
const sendReminder = (landlord, lease) => landlord.post(`/leases/${lease.id}/overdue-reminder`);

test('rent paid late moves through the aging buckets on past dates', async (t) => {
  const { server, landlord, receive } = await startWithLease(t, {
    startOn: '2027-04-01',
    endOn: '2027-04-30',
  });
  await server.travelTo('2027-06-30');
  await receive(100_000);
  for (const [to, daysLate, bucket] of [
    ['2027-04-02', 1, 'days1To30Cents'],
    ['2027-05-01', 30, 'days1To30Cents'],
    ['2027-05-02', 31, 'days31To60Cents'],
    ['2027-05-31', 60, 'days31To60Cents'],
    ['2027-06-01', 61, 'days61To90Cents'],
  ]) {
    const [row] = await fetchRows(landlord, { to });
    assertFields(row, { daysLate, [bucket]: 100_000, totalCents: 100_000 });
  }
  assert.deepEqual(await fetchRows(landlord), []);
});

test('a debt enters the last bucket on its 91st day', async (t) => {
  const { server, landlord } = await startWithLease(t, { endOn: '2027-03-31' });
  await server.travelTo('2027-05-31');
  assertFields((await fetchRows(landlord, { to: '2027-05-30' }))[0], {
    days61To90Cents: 100_000,
    over90Cents: 0,
  });
  assertFields((await fetchRows(landlord))[0], { days61To90Cents: 0, over90Cents: 100_000 });
});

test('a charge due on the as-of date is not late', async (t) => {
  const { server, landlord } = await startWithLease(t);
  await server.travelTo('2027-03-01');
  assert.deepEqual(await fetchRows(landlord, { to: '2027-03-31' }), []);
});

test('Home, the rent roll, delinquency and its CSV agree on current and former debts', async (t) => {
  const { server, landlord, property, receive } = await startWithLease(t);
  const former = await addMarchLease(server, { landlord, property });
  await server.travelTo('2027-04-10');
  await receive(160_000);
  await former.receive(40_000);

  const rentRoll = (await fetchReport(landlord, 'rent-roll')).totals;
  assertFields(rentRoll, { balanceCents: 40_000, otherBalanceCents: 60_000 });
  assert.equal((await landlord.get('/home')).totalOverdueCents, 100_000);
  assert.equal((await fetchReport(landlord, 'delinquency')).totals.totalCents, 100_000);
  assert.deepEqual(splitCsvLines(await fetchReport(landlord, 'delinquency.csv')).slice(1), [
    'Alder Court,10,Ruth Okafor,Former,40,0.00,600.00,0.00,0.00,600.00,600.00,0.00,0.00,0.00,2027-04-10,400.00',
    'Alder Court,2B,Sam Ferreira,Current,9,400.00,0.00,0.00,0.00,400.00,400.00,0.00,0.00,0.00,2027-04-10,1600.00',
  ]);
});

test('rent, late fees and other charges are totaled separately', async (t) => {
  const { server, landlord, charge } = await startWithLease(t, { lateFeeValue: 5 });
  await server.travelTo('2027-03-10');
  await charge(12_000, { dueOn: '2027-03-08' });
  assertFields((await fetchRows(landlord))[0], {
    rentCents: 100_000,
    lateFeeCents: 5_000,
    otherCents: 12_000,
  });
});

test('a pending payment is shown beside the debt from its start date', async (t) => {
  const { server, landlord, pay } = await startWithLease(t);
  await server.travelTo('2027-03-04');
  await pay(60_000);
  assertFields((await fetchRows(landlord))[0], { totalCents: 100_000, pendingCents: 60_000 });
  assert.equal((await fetchRows(landlord, { to: '2027-03-03' }))[0].pendingCents, 0);
});

test('a returned payment counts only on dates before its return', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-03-09');
  const payment = await receive(30_000, { paidOn: '2027-03-03' });
  await landlord.post(`/payments/${payment.id}/reverse`, { reason: 'bounced' });
  assertFields((await fetchRows(landlord, { to: '2027-03-08' }))[0], {
    totalCents: 70_000,
    lastPaymentOn: '2027-03-03',
  });
  assertFields((await fetchRows(landlord))[0], { totalCents: 100_000, lastPaymentOn: null });
});

test('`from` excludes charges due before it', async (t) => {
  const { server, landlord } = await startWithLease(t);
  await server.travelTo('2027-04-10');
  assertFields((await fetchRows(landlord, { from: '2027-04-01' }))[0], {
    totalCents: 100_000,
    daysLate: 9,
  });
});

test('a tenant who renewed is not a former tenant', async (t) => {
  const { server, landlord, unit, lease } = await startWithLease(t, { endOn: '2027-03-31' });
  await enterPaperLease(
    landlord,
    usualTerms(unit, { startOn: '2027-04-01', previousLeaseId: lease.id }),
  );
  await server.travelTo('2027-04-01');
  assertFields((await fetchRows(landlord))[0], { leaseId: lease.id, isFormerTenant: false });
});

test('each property is reported as of its own local date', async (t) => {
  const { server, landlord } = await startWithLease(t);
  const property = await landlord.post('/properties', {
    ...ALDER_COURT,
    name: 'Sunset Row',
    state: 'CA',
  });
  await addMarchLease(server, { landlord, property });
  // March 2 in Ohio, and still March 1 in California.
  await server.travelTo('2027-03-02T06:00:00Z');
  assert.deepEqual(
    (await fetchRows(landlord)).map((row) => row.propertyName),
    ['Alder Court'],
  );
  assertFields((await fetchReport(landlord, 'rent-roll')).totals, {
    units: 2,
    balanceCents: 200_000,
  });
});

test('a reminder names the overdue amount that no pending payment covers', async (t) => {
  const { server, landlord, lease, pay } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  await pay(60_000);
  await sendReminder(landlord, lease);
  const [mail] = await server.mailTo(SAM.email);
  assert.equal(mail.subject, '$400.00 is past due for Alder Court · 2B');
});

test('a reminder is rejected when nothing is past due', async (t) => {
  const { server, landlord, lease } = await startWithLease(t);
  await server.travelTo('2027-03-01');
  await assert.rejects(sendReminder(landlord, lease), { status: 409, code: 'nothing_overdue' });
});

test('a reminder is rejected when no tenant has an account', async (t) => {
  const { server, landlord, property } = await startWithLease(t);
  const unit = await addUnit(landlord, property, { label: '3' });
  const lease = await enterPaperLease(
    landlord,
    usualTerms(unit, { tenants: [{ name: 'Lee Park' }] }),
  );
  await server.travelTo('2027-03-10');
  await assert.rejects(sendReminder(landlord, lease), { status: 409, code: 'no_tenant_account' });
});

test('reminders for one lease are rate limited', async (t) => {
  const { server, landlord, lease } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  for (let count = 0; count < 3; count += 1) await sendReminder(landlord, lease);
  await assert.rejects(sendReminder(landlord, lease), { status: 429 });
});
