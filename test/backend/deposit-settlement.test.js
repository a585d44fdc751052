import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAM, booked } from '../support/rentals.js';
import { assertRefused, createTenancy } from '../support/tenancy.js';

const SETTLEMENT_DAY = { from: '2027-04-05', to: '2027-04-05' };

/** On April 5 an ended lease holds $1,000, with $300 of rent and $250 of damage open. */
async function createMoveOut(t) {
  const tenancy = await createTenancy(t, {
    endOn: '2027-03-31',
    depositCents: 100_000,
    lateFeeValue: 0,
  });
  const deposit = await tenancy.findCharge('deposit');
  const depositPayment = await tenancy.receive(100_000, { chargeIds: [deposit.id] });
  await tenancy.receive(70_000);
  await tenancy.server.travelTo('2027-04-05');
  await tenancy.charge(25_000, { note: 'Broken door' });
  const undoSettlement = () =>
    tenancy.landlord.delete(`/leases/${tenancy.lease.id}/deposit-settlement`);
  return { ...tenancy, depositPayment, undoSettlement };
}

test('settling applies a part of the deposit, returns the rest and holds nothing', async (t) => {
  const { settleDeposit, getLedger } = await createMoveOut(t);
  const { appliedCents, returnedCents } = await settleDeposit(55_000);
  const { depositHeldCents, balanceCents } = await getLedger();

  assert.deepEqual(
    { appliedCents, returnedCents, depositHeldCents, balanceCents },
    { appliedCents: 55_000, returnedCents: 45_000, depositHeldCents: 0, balanceCents: 0 },
  );
});

test('the applied part is income that day, and the returned part is no expense', async (t) => {
  const { landlord, settleDeposit } = await createMoveOut(t);
  await settleDeposit(55_000);

  assert.deepEqual(await booked(landlord, SETTLEMENT_DAY), { rent: 30_000, other_income: 25_000 });
});

test('the tenant is mailed the itemized list', async (t) => {
  const { server, settleDeposit } = await createMoveOut(t);
  await server.finishWork();
  await settleDeposit(55_000);

  const [{ text }] = await server.mailTo(SAM.email);
  assert.match(text, /Rent, due Mar 1, 2027: \$300\.00.*Broken door.*\$250\.00.*\$450\.00/s);
});

test("the tenant's ledger keeps the itemized list", async (t) => {
  const { tenant, lease, settleDeposit } = await createMoveOut(t);
  const settlement = await settleDeposit(40_000);

  assert.deepEqual((await tenant.get(`/leases/${lease.id}/ledger`)).settlements, [settlement]);
  assert.deepEqual(
    settlement.items.map(({ kind, amountCents }) => [kind, amountCents]),
    [
      ['rent', 30_000],
      ['other', 10_000],
    ],
  );
});

test('settling waits for a pending payment', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.pay(10_000);

  await assertRefused(moveOut, () => moveOut.settleDeposit(0), 'payments_pending');
});

test('no more than the open charges is applied', async (t) => {
  const moveOut = await createMoveOut(t);

  await assertRefused(moveOut, () => moveOut.settleDeposit(55_001), 'exceeds_balance');
});

test('no more than the deposit is applied', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.charge(90_000);

  await assertRefused(moveOut, () => moveOut.settleDeposit(100_001), 'exceeds_deposit');
});

test('a deposit is settled once', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.settleDeposit(0);

  await assertRefused(moveOut, () => moveOut.settleDeposit(0), 'no_deposit_held');
});

test('the payment from a deposit cannot bounce', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.settleDeposit(55_000);
  const payment = (await moveOut.getLedger()).payments.at(-1);

  await assertRefused(moveOut, () => moveOut.reversePayment(payment, 'bounced'), 'from_deposit');
});

for (const reason of ['bounced', 'mistake']) {
  test(`a settled deposit payment reversed as ${reason} is owed, and nothing is held`, async (t) => {
    const { depositPayment, settleDeposit, reversePayment, getLedger } = await createMoveOut(t);
    await settleDeposit(55_000);
    await reversePayment(depositPayment, reason);

    const { depositHeldCents, balanceCents } = await getLedger();
    assert.deepEqual([depositHeldCents, balanceCents], [0, 100_000]);
  });
}

test('an undone settlement restores the deposit, the charges and the books', async (t) => {
  const { server, landlord, settleDeposit, undoSettlement, getLedger } = await createMoveOut(t);
  await settleDeposit(55_000);
  await server.travelTo('2027-05-10');
  await undoSettlement();

  const { depositHeldCents, balanceCents } = await getLedger();
  assert.deepEqual([depositHeldCents, balanceCents], [100_000, 55_000]);
  assert.deepEqual(await booked(landlord, { from: '2027-04-01' }), {});
});

test('an undone settlement stays listed beside the one that replaces it', async (t) => {
  const { settleDeposit, undoSettlement, getLedger } = await createMoveOut(t);
  await settleDeposit(55_000);
  await undoSettlement();
  await settleDeposit(30_000);

  assert.deepEqual(
    (await getLedger()).settlements.map(({ appliedCents, isUndone }) => [appliedCents, isUndone]),
    [
      [55_000, true],
      [30_000, false],
    ],
  );
});

test('a settlement is undone once', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.settleDeposit(0);
  await moveOut.undoSettlement();

  await assertRefused(moveOut, moveOut.undoSettlement, 'not_settled');
});

test('a settlement cannot be undone after a renewal has charged a new deposit', async (t) => {
  const moveOut = await createMoveOut(t);
  await moveOut.settleDeposit(0);
  await moveOut.renewLease({ startOn: '2027-05-01', depositCents: 100_000 });

  await assertRefused(moveOut, moveOut.undoSettlement, 'renewed_since');
});

test('Home lists an ended lease until its deposit is settled', async (t) => {
  const { landlord, lease, settleDeposit } = await createMoveOut(t);
  const [{ id, heldCents }] = (await landlord.get('/home')).unsettledDeposits;
  assert.deepEqual([id, heldCents], [lease.id, 100_000]);

  await settleDeposit(0);
  assert.deepEqual((await landlord.get('/home')).unsettledDeposits, []);
});

test('the mailed list names what the deposit left unpaid', async (t) => {
  const { server, settleDeposit } = await createMoveOut(t);
  await server.finishWork();
  await settleDeposit(30_000);

  const [{ text }] = await server.mailTo(SAM.email);
  assert.match(text, /You still owe: \$250\.00/);
});
