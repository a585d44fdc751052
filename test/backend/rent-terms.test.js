import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usualTerms, vacantUnit } from '../support/rentals.js';
import { createTenancy } from '../support/tenancy.js';
import { getTestServer } from '../support/test-server.js';

/** Returns the field errors of a draft lease with `terms`. */
async function getFieldErrors(t, terms) {
  const { landlord, unit } = await vacantUnit(await getTestServer(t));
  const { body } = await landlord.send('POST', '/leases', usualTerms(unit, terms));
  return body.error.fields;
}

test('a flat late fee is its value in cents, once for each late rent', async (t) => {
  const terms = { today: '2027-04-10', lateFeeType: 'flat', lateFeeValue: 3_550 };
  const { charged } = await createTenancy(t, terms);

  assert.deepEqual(await charged('late_fee'), [
    ['2027-03-07', 3_550],
    ['2027-04-07', 3_550],
  ]);
});

test('rent due on the 28th is charged on the last day of February', async (t) => {
  const terms = { today: '2027-03-29', startOn: '2027-02-01', dueDay: 28 };
  const { charged } = await createTenancy(t, terms);

  assert.deepEqual(await charged('rent'), [
    ['2027-02-28', 100_000],
    ['2027-03-28', 100_000],
  ]);
});

test('a due day that some month lacks is rejected', async (t) => {
  assert.deepEqual(await getFieldErrors(t, { dueDay: 29 }), {
    dueDay: 'Enter a whole number from 1 to 28.',
  });
});

test('a rent with a fraction of a cent is rejected', async (t) => {
  assert.deepEqual(await getFieldErrors(t, { rentCents: 100_000.5 }), {
    rentCents: 'Give the amount in whole cents.',
  });
});
