import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plusDays, plusMonths } from '@gablebook/rules/calendar.js';
import { sumCents } from '@gablebook/rules/money.js';
import { iterateRents, nextRent } from '@gablebook/rules/rent-schedule.js';
import fc from 'fast-check';

const leaseOf = (startOn, endOn, more) => ({
  startOn,
  endOn,
  rentCents: 100_000,
  dueDay: 1,
  prorate: true,
  ...more,
});
const chargesOf = (...terms) =>
  [...iterateRents(leaseOf(...terms))].map(({ dueOn, amountCents }) => [dueOn, amountCents]);
const twelveFrom = (first) =>
  Array.from({ length: 12 }, (_, month) => [plusMonths(first, month), 100_000]);

test('a lease from mid-month prorates its first part, and its last makes one rent with it', () => {
  const charges = chargesOf('2027-03-14', '2028-03-13', { rentCents: 259_000 });
  assert.deepEqual(
    [charges.length, charges[0], charges.at(-1)],
    [13, ['2027-03-14', 150_387], ['2028-03-01', 108_613]],
  );
});

test('a lease that starts on its due day runs from due day to due day', () => {
  assert.deepEqual(chargesOf('2027-03-09', '2028-03-08', { dueDay: 9 }), twelveFrom('2027-03-09'));
});

test('a calendar year due on the 5th has twelve full charges', () => {
  assert.deepEqual(chargesOf('2027-01-01', '2027-12-31', { dueDay: 5 }), twelveFrom('2027-01-05'));
});

test('a due day after the end moves to the end', () => {
  assert.deepEqual(chargesOf('2027-03-01', '2027-04-10', { dueDay: 15 }), [
    ['2027-03-15', 100_000],
    ['2027-04-10', 33_333],
  ]);
});

test('without prorating, full rent falls on each due day inside the lease', () => {
  assert.deepEqual(
    chargesOf('2027-03-14', '2028-03-13', { prorate: false }),
    twelveFrom('2027-04-01'),
  );
});

test('nothing is due before the first day to bill', () => {
  assert.deepEqual(chargesOf('2027-01-01', '2027-07-31', { billFrom: '2027-06-05' }), [
    ['2027-07-01', 100_000],
  ]);
});

test('a month-to-month lease goes on at full rent past its end', () => {
  const lease = leaseOf('2027-03-14', '2028-03-13', { monthToMonth: true });
  assert.deepEqual(nextRent(lease, '2028-02-01'), {
    periodStart: '2028-03-01',
    periodEnd: '2028-03-31',
    dueOn: '2028-03-01',
    amountCents: 100_000,
  });
});

test('a lease of whole months costs exactly that many rents, raised one after another', () => {
  const days = fc.integer({ min: 0, max: 1500 });
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(days, upTo(36), upTo(28), upTo(10_000), (offset, months, dueDay, dollars) => {
      const startOn = plusDays('2027-01-01', offset);
      const lease = leaseOf(startOn, plusDays(plusMonths(startOn, months), -1), {
        dueDay,
        rentCents: dollars * 101,
      });
      const raised = [];
      for (let rent = nextRent(lease); rent; rent = nextRent(lease, rent.periodStart))
        raised.push(rent);
      assert.deepEqual(raised, [...iterateRents(lease)]);
      assert.equal(sumCents(raised), months * lease.rentCents);
    }),
    { seed: 1, numRuns: 500 },
  );
});
