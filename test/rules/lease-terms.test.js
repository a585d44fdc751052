import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeMoneyTerms } from '@gablebook/rules/lease-terms.js';

const ENDED_EARLY = {
  startOn: '2027-03-01',
  endOn: '2027-04-15',
  rentCents: 120_000,
  dueDay: 1,
  prorate: true,
  depositCents: 0,
  lateFeeType: 'flat',
  lateFeeValue: 0,
};

const getLastChargeText = (charges) =>
  describeMoneyTerms(ENDED_EARLY, charges).find(({ label }) => label === 'Last charge').value;

test('a last rent that is not charged yet is shown prorated', () => {
  assert.equal(getLastChargeText([]), '$600.00, due Apr 1, 2027');
});

test('a last rent charged before the lease was ended early is shown as charged', () => {
  const aprilRent = { periodStart: '2027-04-01', dueOn: '2027-04-01', amountCents: 120_000 };
  assert.equal(getLastChargeText([aprilRent]), '$1,200.00, due Apr 1, 2027');
});
