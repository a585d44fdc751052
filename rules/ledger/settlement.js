import { sumCents } from '../money.js';
import { compareForPayment } from './allocation.js';

/**
 * Splits `applyCents` of a deposit over `openItems`, each `{leaseId, kind, dueOn, amountCents}`
 * with the unpaid amount of a charge. Returns the items that get a share, with that share as
 * `amountCents`. The charges of the lease `leaseId` come before those of the leases that it renewed.
 */
export function splitDeposit(openItems, { leaseId, applyCents, today }) {
  const compareCharges = compareForPayment(today);
  const orderedItems = [...openItems].sort(
    (first, second) =>
      (first.leaseId !== leaseId) - (second.leaseId !== leaseId) || compareCharges(first, second),
  );
  const items = [];
  let remainingCents = applyCents;
  for (const item of orderedItems) {
    if (remainingCents === 0) break;
    const amountCents = Math.min(remainingCents, item.amountCents);
    items.push({ ...item, amountCents });
    remainingCents -= amountCents;
  }
  return items;
}

export const getMaxApplyCents = ({ heldCents, openItems }) =>
  Math.min(heldCents, sumCents(openItems));
