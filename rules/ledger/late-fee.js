import { compareDates, laterOf, plusDays } from '../calendar.js';
import { MIN_PAYMENT_CENTS, shareOf, sumCents } from '../money.js';
import { isVoid } from './charge.js';

export function lateFeeCents(lease, chargeCents = lease.rentCents) {
  const { lateFeeType, lateFeeValue, rentCents } = lease;
  const fee = lateFeeType === 'percent' ? shareOf(rentCents, lateFeeValue, 100) : lateFeeValue;
  return Math.min(fee, chargeCents);
}

/**
 * Nobody could pay `rent` before the lease was active, or before an early end had moved its due date.
 * Grace that ran out by then starts over.
 */
export function getGraceEndDate(lease, rent) {
  const payableFrom = rent.rescheduledOn ?? lease.activatedOn;
  const usualEnd = plusDays(rent.dueOn, lease.graceDays);
  return usualEnd < payableFrom ? plusDays(payableFrom, lease.graceDays) : usualEnd;
}

/**
 * Returns the date of the late fee for the scheduled charge `rent`, or null while it is covered.
 * The result depends only on stored facts, not on the clock, and may be in the future.
 */
export function findLateFeeDate(lease, rent, charges) {
  const graceEnd = getGraceEndDate(lease, rent);
  const shortOn = findShortfallDate([rent], listSharesWithinGrace([rent], graceEnd), graceEnd);
  const arrearsOn = shortOn && findArrearsDate(rent, charges, graceEnd);
  return arrearsOn && laterOf(shortOn, arrearsOn);
}

/** Returns the first day after `graceEnd` on which `shares` did not cover `rents`, or null. */
function findShortfallDate(rents, shares, graceEnd) {
  let shortCents = sumOwedCents(rents, graceEnd) - sumCents(shares);
  // A remainder below the smallest payment could not have been paid by itself.
  if (shortCents >= MIN_PAYMENT_CENTS) return plusDays(graceEnd, 1);

  const reversedShares = shares.filter(({ payment }) => payment.endedOn);
  reversedShares.sort((a, b) => compareDates(a.payment.endedOn, b.payment.endedOn));
  for (const { amountCents, payment } of reversedShares) {
    shortCents += amountCents;
    if (shortCents >= MIN_PAYMENT_CENTS) return payment.endedOn;
  }
  return null;
}

/** Returns the total of `rents`, less their credits dated on or before `asOf`. */
function sumOwedCents(rents, asOf) {
  const credits = rents.flatMap((rent) => rent.credits);
  return sumCents(rents) - sumCents(credits.filter(({ creditedOn }) => creditedOn <= asOf));
}

/** Returns `{payment, amountCents}` for the money on `charges` that was pending or paid at `graceEnd`. */
const listSharesWithinGrace = (charges, graceEnd) =>
  charges
    .flatMap((charge) => charge.allocations)
    .filter(
      ({ payment }) =>
        (payment.autopayDueOn ?? payment.paidOn) <= graceEnd &&
        payment.endReason !== 'mistake' &&
        !(payment.endedOn && payment.endedOn <= graceEnd),
    );

const listRentsDueBy = (rents, date) => rents.filter(({ dueOn }) => dueOn <= date);

/**
 * An offline payment recorded after `graceEnd` can be allocated to a later month or to another kind
 * of charge, because newer money has paid `rent`. If there is one, all rent due up to `rent` is
 * compared with all money paid for rent in time. Returns the first day of a shortfall, or null.
 */
function findArrearsDate(rent, charges, graceEnd) {
  const isRecordedLate = ({ payment }) =>
    payment.method === 'offline' && payment.recordedOn > graceEnd;
  const rents = charges.filter((charge) => charge.kind === 'rent' && !isVoid(charge));
  const otherCharges = charges.filter(({ kind }) => kind !== 'rent');
  const shares = addDisplacedShares(
    rents,
    listSharesWithinGrace(rents, graceEnd),
    listSharesWithinGrace(otherCharges, graceEnd).filter(isRecordedLate),
  );
  if (!shares.some(isRecordedLate)) return plusDays(graceEnd, 1);
  return findShortfallDate(listRentsDueBy(rents, rent.dueOn), shares, graceEnd);
}

/**
 * Returns `rentShares` plus the part of each of `otherShares` that would have been allocated to
 * `rents`, had its payment been recorded on its `paidOn` date.
 */
function addDisplacedShares(rents, rentShares, otherShares) {
  const shares = [...rentShares];
  const candidates = otherShares.filter(({ payment }) => !payment.hasSelectedCharges);
  candidates.sort((a, b) => compareDates(a.payment.paidOn, b.payment.paidOn));
  for (const { payment, amountCents } of candidates) {
    const { paidOn } = payment;
    const paidCents = sumCents(shares.filter((share) => share.payment.paidOn <= paidOn));
    const unpaidCents = sumOwedCents(listRentsDueBy(rents, paidOn), paidOn) - paidCents;
    if (unpaidCents > 0) shares.push({ payment, amountCents: Math.min(amountCents, unpaidCents) });
  }
  return shares;
}
