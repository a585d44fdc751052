import assert from 'node:assert/strict';
import { test } from 'node:test';
import { END_OF_TIME } from '@gablebook/rules/calendar.js';
import { splitPayment } from '@gablebook/rules/ledger/allocation.js';
import { datedParts, unpaidStretches } from '@gablebook/rules/ledger/charge.js';
import { heldDepositStretches } from '@gablebook/rules/ledger/deposit.js';

const charge = (kind, dueOn, more) => ({
  kind,
  dueOn,
  amountCents: 1000,
  allocations: [],
  credits: [],
  ...more,
});

const partlyReturned = charge('rent', '2027-03-01', {
  allocations: [
    {
      amountCents: 600,
      appliedOn: '2027-03-03',
      payment: { status: 'refunded', endedOn: '2027-03-09' },
    },
  ],
});

test('a payment goes to what is due, by kind and then by age, and to fees last', () => {
  const inOrder = [
    charge('rent', '2027-02-01'),
    charge('rent', '2027-03-01'),
    charge('deposit', '2027-01-01'),
    charge('other', '2027-01-01'),
    charge('rent', '2027-04-01'),
    charge('late_fee', '2027-01-07'),
  ];
  const shares = splitPayment([...inOrder].reverse(), { amountCents: 5001, paidOn: '2027-03-25' });
  assert.deepEqual(
    shares.map((share) => share.charge),
    inOrder,
  );
  assert.equal(shares.at(-1).cents, 1);
});

test('earlier days keep their figures when a payment comes back', () => {
  assert.deepEqual(unpaidStretches(partlyReturned), [
    { fromOn: '2027-03-01', untilOn: '2027-03-03', cents: 1000 },
    { fromOn: '2027-03-03', untilOn: '2027-03-09', cents: 400 },
    { fromOn: '2027-03-09', untilOn: END_OF_TIME, cents: 1000 },
  ]);
});

test('money dated before a return never takes a charge below zero', () => {
  assert.deepEqual(datedParts(partlyReturned, 1000, '2027-03-02'), [
    { on: '2027-03-02', amountCents: 400 },
    { on: '2027-03-09', amountCents: 600 },
  ]);
});

test('a renewal takes over the deposit, and a later return comes out of it', () => {
  const leases = [
    { id: 'old', startOn: '2027-01-01' },
    { id: 'new', startOn: '2028-01-01' },
  ];
  const held = heldDepositStretches(leases, [
    { leaseId: 'old', on: '2027-01-01', cents: 1000 },
    { leaseId: 'new', on: '2027-12-20', cents: 50 },
    { leaseId: 'old', on: '2028-02-01', cents: -1000 },
  ]);
  assert.deepEqual(
    held.map(({ lease, fromOn, untilOn, cents }) => [lease.id, fromOn, untilOn, cents]),
    [
      ['old', '2027-01-01', '2028-01-01', 1000],
      ['new', '2027-12-20', '2028-01-01', 50],
      ['new', '2028-01-01', '2028-02-01', 1050],
      ['new', '2028-02-01', END_OF_TIME, 50],
    ],
  );
});
