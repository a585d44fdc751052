import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterPaperLease } from '../../dev/acting/steps.js';
import { assertFields } from '../support/assert-fields.js';
import { addUnit, usualTerms } from '../support/rentals.js';
import { fetchReport, splitCsvLines, startWithLease } from '../support/reports.js';

const fetchRentRoll = (landlord, filters) => fetchReport(landlord, 'rent-roll', filters);
const fetchFirstRow = async (landlord, filters) => (await fetchRentRoll(landlord, filters)).rows[0];

test('the rent roll lists every unit in natural order and totals the vacancy', async (t) => {
  const { server, landlord, property } = await startWithLease(t);
  await addUnit(landlord, property, { label: '10', rentCents: 120_000 });
  await addUnit(landlord, property, { label: '2', rentCents: 90_000 });
  await server.travelTo('2027-03-09');
  const { rows, totals } = await fetchRentRoll(landlord);
  assert.deepEqual(
    rows.map((row) => `${row.unitLabel} ${row.status}`),
    ['2 vacant', '2B occupied', '10 vacant'],
  );
  assertFields(totals, { units: 3, occupied: 1, rentCents: 100_000, vacancyLossCents: 210_000 });
});

test('occupancy on a past date follows the lease dates', async (t) => {
  const { server, landlord } = await startWithLease(t, { endOn: '2027-03-31' });
  await server.travelTo('2027-05-01');
  const statuses = [];
  for (const to of ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01']) {
    statuses.push((await fetchFirstRow(landlord, { to })).status);
  }
  assert.deepEqual(statuses, ['vacant', 'occupied', 'occupied', 'vacant']);
});

test('a past rent roll ignores later payments and credits', async (t) => {
  const { server, landlord, receive, ledger } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  await receive(25_000, { paidOn: '2027-03-02' });
  await receive(35_000);
  const [rent] = (await ledger()).charges;
  await landlord.post(`/charges/${rent.id}/credits`, { amountCents: 10_000, note: 'No heat' });
  assertFields(await fetchFirstRow(landlord, { to: '2027-03-09' }), {
    chargedCents: 100_000,
    collectedCents: 25_000,
    balanceCents: 75_000,
  });
  assertFields(await fetchFirstRow(landlord, { to: '2027-03-10' }), {
    chargedCents: 90_000,
    collectedCents: 60_000,
    balanceCents: 30_000,
  });
});

test('charged and collected cover only the charges due in the range', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-04-10');
  await receive(130_000);
  assertFields(await fetchFirstRow(landlord, { from: '2027-04-01' }), {
    chargedCents: 100_000,
    collectedCents: 30_000,
  });
});

test('a void charge is in no figure', async (t) => {
  const { server, landlord, ledger } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  const [rent] = (await ledger()).charges;
  await landlord.post(`/charges/${rent.id}/credits`, { amountCents: 10_000, note: 'No heat' });
  await landlord.post(`/charges/${rent.id}/void`);
  assertFields(await fetchFirstRow(landlord), {
    chargedCents: 0,
    collectedCents: 0,
    balanceCents: 0,
  });
});

test('a future as-of date means today', async (t) => {
  const { server, landlord, charge } = await startWithLease(t);
  await server.travelTo('2027-03-09');
  await charge(5_000, { dueOn: '2027-03-20' });
  const { asOf, totals } = await fetchRentRoll(landlord, { to: '2027-03-31' });
  assert.equal(asOf, '2027-03-09');
  assert.equal(totals.balanceCents, 100_000);
});

test("a former tenant's debt and unsettled deposit stay on the unit's row", async (t) => {
  const { server, landlord, lease, receive } = await startWithLease(t, {
    endOn: '2027-04-30',
    depositCents: 80_000,
  });
  await server.travelTo('2027-03-01');
  await receive(180_000);
  await server.travelTo('2027-05-02');
  assertFields(await fetchFirstRow(landlord, { to: '2027-04-30' }), {
    depositHeldCents: 80_000,
    balanceCents: 100_000,
    otherLeaseIds: [],
  });
  assertFields(await fetchFirstRow(landlord), {
    depositHeldCents: 0,
    balanceCents: 0,
    otherDepositHeldCents: 80_000,
    otherBalanceCents: 100_000,
    otherLeaseIds: [lease.id],
  });
});

test('a deleted unit keeps its row only while it has money, and is not counted', async (t) => {
  const { server, landlord, unit, receive } = await startWithLease(t, { endOn: '2027-03-31' });
  await server.travelTo('2027-04-10');
  await landlord.delete(`/units/${unit.id}`);
  assertFields((await fetchRentRoll(landlord)).totals, {
    units: 0,
    vacancyLossCents: 0,
    otherBalanceCents: 100_000,
  });
  await receive(100_000);
  assert.deepEqual((await fetchRentRoll(landlord)).rows, []);
  assert.equal((await fetchRentRoll(landlord, { to: '2027-04-09' })).totals.units, 1);
});

test('a lease ends soon from 60 days before its end until its renewal is signed', async (t) => {
  const { server, landlord, unit, lease } = await startWithLease(t, { endOn: '2027-05-31' });
  await server.travelTo('2027-04-20');
  await enterPaperLease(
    landlord,
    usualTerms(unit, { startOn: '2027-06-01', previousLeaseId: lease.id }),
  );
  const counts = [];
  for (const to of ['2027-03-31', '2027-04-01', '2027-04-19', '2027-04-20']) {
    counts.push((await fetchRentRoll(landlord, { to })).totals.endingSoon);
  }
  assert.deepEqual(counts, [0, 1, 1, 0]);
});

test('the rent roll CSV has a row per unit and no total row', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-03-09');
  await receive(40_050);
  assert.deepEqual(splitCsvLines(await fetchReport(landlord, 'rent-roll.csv')), [
    'Property,Unit,Beds,Baths,Status,Tenants,Lease start,Lease end,Month to month,Market rent,Rent,Deposit held,Balance,Other leases owe,Other deposits,Charged,Collected',
    'Alder Court,2B,1,1,Occupied,Sam Ferreira,2027-03-01,2028-02-29,,1000.00,1000.00,0.00,599.50,0.00,0.00,1000.00,400.50',
  ]);
});
