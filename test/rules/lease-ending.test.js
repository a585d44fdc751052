import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewEnding } from '@gablebook/rules/ledger/ending.js';
import { iterateRents } from '@gablebook/rules/rent-schedule.js';

const LEASE = {
  startOn: '2027-03-01',
  endOn: '2027-08-31',
  rentCents: 100_000,
  dueDay: 1,
  prorate: true,
};

/** Returns a rent charge from March on for each of `paidAmounts`. */
const createCharges = (...paidAmounts) =>
  [...iterateRents(LEASE)]
    .slice(0, paidAmounts.length)
    .map((rent, index) => ({ ...rent, paidCents: paidAmounts[index], creditedCents: 0 }));

test('an end in a period not charged yet prorates it, and leaves no days to credit', () => {
  const { lastRent, unusedDays } = previewEnding(LEASE, createCharges(0), '2027-05-10');

  assert.deepEqual(
    [lastRent.dueOn, lastRent.amountCents, unusedDays],
    ['2027-05-01', 32_258, null],
  );
});

test('an end in a charged period keeps that rent, and values its unused days', () => {
  const { lastRent, unusedDays } = previewEnding(LEASE, createCharges(0), '2027-03-20');

  assert.equal(lastRent.amountCents, 100_000);
  assert.deepEqual([unusedDays.dayCount, unusedDays.amountCents], [11, 35_484]);
});

test('later rent is split into the part that is removed and the part that is owed back', () => {
  const { removedCents, owedBackCents } = previewEnding(
    LEASE,
    createCharges(0, 30_000, 0),
    '2027-03-31',
  );

  assert.deepEqual([removedCents, owedBackCents], [170_000, 30_000]);
});
