import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLedgerHistory } from '@gablebook/rules/ledger/history.js';

const RENT = { id: 'rent', dueOn: '2027-03-01', amountCents: 100_000 };
const CHECK = { id: 'check', paidOn: '2027-03-01', amountCents: 60_000, status: 'succeeded' };
const CREDIT = { id: 'credit', chargeId: 'rent', creditedOn: '2027-03-02', amountCents: 40_000 };

const listBalances = (ledger) =>
  buildLedgerHistory({ charges: [RENT], payments: [], credits: [], ...ledger }).map(
    ({ type, balanceCents }) => `${type} ${balanceCents}`,
  );

test('payments and credits reduce the running balance in date order', () => {
  assert.deepEqual(listBalances({ payments: [CHECK], credits: [CREDIT] }), [
    'charge 100000',
    'payment 40000',
    'credit 0',
  ]);
});

test('a return is its own entry, before the fee that it causes', () => {
  const fee = { id: 'fee', dueOn: '2027-03-09', amountCents: 5000, rentChargeId: 'rent' };
  const bouncedCheck = { ...CHECK, status: 'refunded', endedOn: '2027-03-09' };

  assert.deepEqual(listBalances({ charges: [RENT, fee], payments: [bouncedCheck] }), [
    'charge 100000',
    'payment 40000',
    'return 100000',
    'charge 105000',
  ]);
});

test('a payment returned on its own date comes before its return', () => {
  const payments = [{ ...CHECK, status: 'refunded', endedOn: CHECK.paidOn }];

  assert.deepEqual(listBalances({ payments }), ['charge 100000', 'payment 40000', 'return 100000']);
});

test('a pending or failed payment leaves the balance unchanged', () => {
  for (const status of ['pending', 'failed'])
    assert.equal(listBalances({ payments: [{ ...CHECK, status }] }).at(-1), 'payment 100000');
});

test('a void charge and its credits leave the balance unchanged', () => {
  const charges = [{ ...RENT, voidReason: 'by_landlord' }];

  assert.deepEqual(listBalances({ charges, credits: [CREDIT] }), ['charge 0', 'credit 0']);
});

test('a prepayment makes the balance negative until the due date', () => {
  const payments = [{ ...CHECK, paidOn: '2027-02-25' }];

  assert.deepEqual(listBalances({ payments }), ['payment -60000', 'charge 40000']);
});
