import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { formatMoney, sumCents } from '@gablebook/rules/money.js';
import { refused } from '../../http/refusals.js';
import { lockLease } from '../leases/queries.js';
import { changeLedger } from './change.js';
import { enterDepositMove, enterPayment } from './entries.js';
import { depositHeldToday } from './held-deposits.js';
import { tellOfSettlement } from './notices.js';

/** Keeps `applyCents` of the deposit for open charges, as income today, and returns the rest. */
export async function settleDeposit(ctx, leaseId, { applyCents }) {
  const lease = await lockLease(ctx, leaseId);
  const heldCents = await depositHeldToday(ctx, lease);
  const returnedCents = heldCents - applyCents;
  const items = await changeLedger(ctx, lease, (ledger) => {
    const charges = ledger.charges.filter(({ kind }) => kind !== 'deposit');
    checkSettlement(ledger, charges, { heldCents, applyCents });
    enterDepositMove(ledger, 'applied', -applyCents);
    enterDepositMove(ledger, 'returned', -returnedCents);
    return applyCents > 0 ? payFromDeposit(ledger, charges, applyCents) : [];
  });
  const settlement = {
    leaseId,
    settledOn: lease.today,
    heldCents,
    appliedCents: applyCents,
    returnedCents,
    items,
  };
  await tellOfSettlement(ctx, lease, settlement);
  return settlement;
}

function checkSettlement(ledger, charges, { heldCents, applyCents }) {
  if (ledger.payments.some(({ status }) => status === 'pending')) {
    throw refused(
      'payments_pending',
      'A payment is still pending. Settle the deposit once it has cleared or failed.',
    );
  }
  if (heldCents === 0) throw refused('no_deposit_held', 'This lease holds no deposit to settle.');
  if (applyCents > heldCents) {
    throw refused(
      'exceeds_deposit',
      `You hold ${formatMoney(heldCents)}, so you can keep at most that.`,
      'applyCents',
    );
  }
  const { payableCents } = balanceOf(charges, ledger.today);
  if (applyCents > payableCents) {
    throw refused(
      'exceeds_balance',
      `Open charges come to ${formatMoney(payableCents)}. Add a charge for anything more that you keep.`,
      'applyCents',
    );
  }
}

function payFromDeposit(ledger, charges, amountCents) {
  const fields = {
    amountCents,
    method: 'offline',
    status: 'succeeded',
    fromDeposit: true,
    note: 'Kept from the deposit',
  };
  const payment = enterPayment(ledger, fields, charges);
  return charges
    .map(({ id, kind, dueOn, note = null, allocations }) => ({
      chargeId: id,
      kind,
      dueOn,
      note,
      amountCents: sumCents(allocations.filter((allocation) => allocation.payment === payment)),
    }))
    .filter((item) => item.amountCents > 0);
}
