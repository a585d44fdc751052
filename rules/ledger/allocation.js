import { compareDates } from '../calendar.js';
import { pendingCents, unpaidCents, unreservedCents } from './charge.js';

const KIND_ORDER = ['rent', 'deposit', 'other', 'late_fee'];

/** A lease's totals. `payableCents` is the most that one more payment may be. */
export function balanceOf(charges, today) {
  const totals = { balanceCents: 0, dueCents: 0, pendingCents: 0, payableCents: 0 };
  for (const charge of charges) {
    totals.balanceCents += unpaidCents(charge);
    totals.dueCents += charge.dueOn <= today ? unpaidCents(charge) : 0;
    totals.pendingCents += pendingCents(charge);
    totals.payableCents += unreservedCents(charge);
  }
  return totals;
}

/** Splits a payment over charges, as `{charge, cents}`. Ties keep the order given. */
export function splitPayment(charges, { amountCents, paidOn }) {
  const shares = [];
  let left = amountCents;
  const open = charges.filter((charge) => unreservedCents(charge) > 0);
  for (const charge of open.sort(compareForPayment(paidOn))) {
    if (left === 0) break;
    const cents = Math.min(left, unreservedCents(charge));
    shares.push({ charge, cents });
    left -= cents;
  }
  return shares;
}

/** Returns the comparator of charges for a payment. Fees are last, so none makes a rent late. */
export const compareForPayment = (paidOn) => (a, b) =>
  (a.kind === 'late_fee') - (b.kind === 'late_fee') ||
  (a.dueOn > paidOn) - (b.dueOn > paidOn) ||
  KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
  compareDates(a.dueOn, b.dueOn);
