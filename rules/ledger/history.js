import { compareDates } from '../calendar.js';
import { indexById } from '../lists.js';
import { isVoid } from './charge.js';

// The order of entries with the same date. A return comes before the late fee that it causes.
const SAME_DAY_ORDER = { charge: 0, return: 1, lateFee: 2, reduction: 3, sameDayReturn: 4 };

/**
 * Returns the entries of a `GET /leases/:id/ledger` response, oldest first. Each has:
 *
 * - `type`: `charge`, `credit`, `payment` or `return`, with the `charge`, `credit` or `payment`.
 * - `date` and `amountCents`, which is negative for a credit or a payment.
 * - `isCounted`: false for a void charge and its credits, and for a pending or failed payment.
 * - `balanceCents`: the running balance, which is negative between a prepayment and its due date.
 */
export function buildLedgerHistory({ charges, payments, credits }) {
  const chargesById = indexById(charges);
  const entries = [
    ...charges.map(toChargeEntry),
    ...credits.map((credit) => toCreditEntry(credit, chargesById.get(credit.chargeId))),
    ...payments.map(toPaymentEntry),
    ...payments.filter(({ status }) => status === 'refunded').map(toReturnEntry),
  ];
  let balanceCents = 0;
  return entries.sort(compareEntries).map(({ sameDayOrder, createdAt, ...entry }) => {
    if (entry.isCounted) balanceCents += entry.amountCents;
    return { ...entry, balanceCents };
  });
}

const compareEntries = (first, second) =>
  compareDates(first.date, second.date) ||
  first.sameDayOrder - second.sameDayOrder ||
  compareDates(first.createdAt, second.createdAt);

const toChargeEntry = (charge) => ({
  id: charge.id,
  type: 'charge',
  charge,
  date: charge.dueOn,
  amountCents: charge.amountCents,
  isCounted: !isVoid(charge),
  sameDayOrder: SAME_DAY_ORDER[charge.rentChargeId ? 'lateFee' : 'charge'],
  createdAt: charge.createdAt,
});

const toCreditEntry = (credit, charge) => ({
  id: credit.id,
  type: 'credit',
  credit,
  charge,
  date: credit.creditedOn,
  amountCents: -credit.amountCents,
  isCounted: !isVoid(charge),
  sameDayOrder: SAME_DAY_ORDER.reduction,
  createdAt: credit.createdAt,
});

const toPaymentEntry = (payment) => ({
  id: payment.id,
  type: 'payment',
  payment,
  date: payment.paidOn,
  amountCents: -payment.amountCents,
  isCounted: ['succeeded', 'refunded'].includes(payment.status),
  sameDayOrder: SAME_DAY_ORDER.reduction,
  createdAt: payment.createdAt,
});

const toReturnEntry = (payment) => ({
  ...toPaymentEntry(payment),
  id: `${payment.id}:return`,
  type: 'return',
  date: payment.endedOn,
  amountCents: payment.amountCents,
  sameDayOrder: SAME_DAY_ORDER[payment.endedOn === payment.paidOn ? 'sameDayReturn' : 'return'],
});
