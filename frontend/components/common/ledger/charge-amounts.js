// Amounts derived from a charge as the API returns it.
import { groupBy } from '@gablebook/rules/lists.js';
import { sumCents } from '@gablebook/rules/money.js';

export const getUnpaidCents = ({ amountCents, paidCents, creditedCents }) =>
  amountCents - paidCents - creditedCents;

/** Returns the unpaid amount that no pending payment has reserved. */
export const getPayableCents = (charge) => getUnpaidCents(charge) - charge.pendingCents;

export const hasPayments = ({ paidCents, pendingCents }) => paidCents + pendingCents > 0;

export const getPayableCharges = (charges) =>
  charges.filter((charge) => charge.status === 'open' && getPayableCents(charge) > 0);

/**
 * Returns the total of the `payableCharges` that are due by `today` or are rent created to be paid
 * early. If there are none, it returns the total of all of them.
 */
export function getDefaultPaymentCents(payableCharges, today) {
  const dueCharges = payableCharges.filter(
    ({ dueOn, periodStart }) => dueOn <= today || periodStart,
  );
  const charges = dueCharges.length > 0 ? dueCharges : payableCharges;
  return charges.reduce((totalCents, charge) => totalCents + getPayableCents(charge), 0);
}

/** Returns the `items` that `allocations` refer to by `idField`, each with its `allocatedCents`. */
export function listAllocatedItems(items, allocations, idField) {
  const allocationsById = groupBy(allocations, (allocation) => allocation[idField]);
  return items
    .filter(({ id }) => allocationsById.has(id))
    .map((item) => ({ ...item, allocatedCents: sumCents(allocationsById.get(item.id)) }));
}
