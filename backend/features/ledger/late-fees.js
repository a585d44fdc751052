import {
  hasMoneyOnIt,
  isScheduledRent,
  isVoid,
  unpaidCents,
} from '@gablebook/rules/ledger/charge.js';
import { findLateFeeDate, lateFeeCents } from '@gablebook/rules/ledger/late-fee.js';
import { indexById } from '@gablebook/rules/lists.js';
import { lastDayOf } from '@gablebook/rules/rent-schedule.js';
import { enterCharge, enterVoid } from './entries.js';

const isOwedRent = (lease, charge) =>
  isScheduledRent(charge) && !isVoid(charge) && charge.periodStart <= lastDayOf(lease);

/** The fees that rent has drawn, or will if nobody pays, and that are not charges yet. */
function comingFees({ lease, charges }) {
  if (lateFeeCents(lease) === 0) return [];
  // A fee that the landlord voided never returns. One that we voided does, if its reason goes.
  const standing = charges.filter(
    (fee) => fee.rentChargeId && (!isVoid(fee) || fee.voidReason === 'by_landlord'),
  );
  const decided = new Set(standing.map((fee) => fee.rentChargeId));
  return charges
    .filter((rent) => isOwedRent(lease, rent) && !decided.has(rent.id))
    .map((rent) => ({ rent, dueOn: findLateFeeDate(lease, rent, charges) }))
    .filter(({ dueOn }) => dueOn);
}

export const comingFeeDates = (ledger) => comingFees(ledger).map(({ dueOn }) => dueOn);

export function addLateFees(ledger, day) {
  for (const { rent, dueOn } of comingFees(ledger)) {
    if (dueOn > day) continue;
    const amountCents = lateFeeCents(ledger.lease, rent.amountCents);
    enterCharge(ledger, { kind: 'late_fee', amountCents, dueOn, rentChargeId: rent.id });
  }
}

/** Voids unpaid fees whose rent is gone, or turns out to have been paid in time. */
export function dropUnearnedFees(ledger) {
  const { lease, charges } = ledger;
  const byId = indexById(charges);
  for (const fee of charges) {
    if (!fee.rentChargeId || unpaidCents(fee) === 0 || hasMoneyOnIt(fee)) continue;
    const rent = byId.get(fee.rentChargeId);
    if (!isOwedRent(lease, rent)) enterVoid(ledger, fee, 'rent_voided');
    else if (!findLateFeeDate(lease, rent, charges)) enterVoid(ledger, fee, 'paid_in_grace');
  }
}
