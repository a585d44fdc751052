import { hasMoneyOnIt, isVoid, unpaidCents } from '@gablebook/rules/ledger/charge.js';
import { isOwedRent } from '@gablebook/rules/ledger/ending.js';
import { findLateFeeDate, lateFeeCents } from '@gablebook/rules/ledger/late-fee.js';
import { indexById } from '@gablebook/rules/lists.js';
import { enterCharge, enterVoid } from './entries.js';

/** Returns `{rent, dueOn}` for each late fee that is not a charge yet. `dueOn` may be in the future. */
function listUnchargedFees({ lease, charges }) {
  if (lateFeeCents(lease) === 0) return [];
  // A fee voided by the landlord is final. One voided automatically can be charged again.
  const finalFees = charges.filter(
    (fee) => fee.rentChargeId && (!isVoid(fee) || fee.voidReason === 'by_landlord'),
  );
  const chargedRentIds = new Set(finalFees.map((fee) => fee.rentChargeId));
  return charges
    .filter((rent) => isOwedRent(lease, rent) && !chargedRentIds.has(rent.id))
    .map((rent) => ({ rent, dueOn: findLateFeeDate(lease, rent, charges) }))
    .filter(({ dueOn }) => dueOn);
}

export const listUnchargedFeeDates = (ledger) =>
  listUnchargedFees(ledger).map(({ dueOn }) => dueOn);

export function addLateFees(ledger, day) {
  for (const { rent, dueOn } of listUnchargedFees(ledger)) {
    if (dueOn > day) continue;
    const amountCents = lateFeeCents(ledger.lease, rent.amountCents);
    enterCharge(ledger, { kind: 'late_fee', amountCents, dueOn, rentChargeId: rent.id });
  }
}

/** Voids unpaid fees whose rent is no longer owed, or was paid within grace. */
export function voidUnearnedFees(ledger) {
  const { lease, charges } = ledger;
  const byId = indexById(charges);
  for (const fee of charges) {
    if (!fee.rentChargeId || unpaidCents(fee) === 0 || hasMoneyOnIt(fee)) continue;
    const rent = byId.get(fee.rentChargeId);
    if (!isOwedRent(lease, rent)) enterVoid(ledger, fee, 'rent_voided');
    else if (!findLateFeeDate(lease, rent, charges)) enterVoid(ledger, fee, 'paid_in_grace');
  }
}
