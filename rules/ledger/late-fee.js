import { compareDates, laterOf, plusDays } from '../calendar.js';
import { MIN_PAYMENT_CENTS, shareOf, sumCents } from '../money.js';
import { isVoid } from './charge.js';

export function lateFeeCents(lease, chargeCents = lease.rentCents) {
  const { lateFeeType, lateFeeValue, rentCents } = lease;
  const fee = lateFeeType === 'percent' ? shareOf(rentCents, lateFeeValue, 100) : lateFeeValue;
  return Math.min(fee, chargeCents);
}

/** Nobody could pay before the lease was active, so grace that ran out by then starts over. */
export function lastDayOfGrace(lease, dueOn) {
  const usual = plusDays(dueOn, lease.graceDays);
  return usual < lease.activatedOn ? plusDays(lease.activatedOn, lease.graceDays) : usual;
}

/**
 * The date of the late fee that a scheduled rent charge draws, or null while it is covered.
 * It depends on stored facts alone, so it is the same whenever it is asked, and may lie ahead.
 */
export function lateFeeDate(lease, rent, charges) {
  const graceEnd = lastDayOfGrace(lease, rent.dueOn);
  const shortOn = firstDayShort([rent], rent.amountCents, graceEnd);
  const behindOn = shortOn && firstDayBehind(rent, charges, graceEnd);
  return behindOn && laterOf(shortOn, behindOn);
}

/** The first day after grace on which the money given within grace fell short of `owedCents`. */
function firstDayShort(charges, owedCents, graceEnd) {
  const credits = charges.flatMap((charge) => charge.credits);
  const given = allocationsWithinGrace(charges, graceEnd);
  const creditedInTime = sumCents(credits.filter(({ creditedOn }) => creditedOn <= graceEnd));
  let shortCents = owedCents - creditedInTime - sumCents(given);
  // A remainder below the smallest payment could not have been paid by itself.
  if (shortCents >= MIN_PAYMENT_CENTS) return plusDays(graceEnd, 1);

  const lost = given.filter(({ payment }) => payment.endedOn);
  lost.sort((a, b) => compareDates(a.payment.endedOn, b.payment.endedOn));
  for (const { amountCents, payment } of lost) {
    shortCents += amountCents;
    if (shortCents >= MIN_PAYMENT_CENTS) return payment.endedOn;
  }
  return null;
}

/** Money that was pending or had succeeded when grace ended. */
const allocationsWithinGrace = (charges, graceEnd) =>
  charges
    .flatMap((charge) => charge.allocations)
    .filter(
      ({ payment }) =>
        (payment.autopayDueOn ?? payment.paidOn) <= graceEnd &&
        payment.endReason !== 'mistake' &&
        !(payment.endedOn && payment.endedOn <= graceEnd),
    );

/**
 * A check entered late can land on a later month, since newer money has paid this one. So where
 * there is one, all rent up to this month is weighed against all money given for rent in time.
 */
function firstDayBehind(rent, charges, graceEnd) {
  const rents = charges.filter((charge) => charge.kind === 'rent' && !isVoid(charge));
  const enteredLate = allocationsWithinGrace(rents, graceEnd).some(
    ({ payment }) => payment.method === 'offline' && payment.recordedOn > graceEnd,
  );
  if (!enteredLate) return plusDays(graceEnd, 1);
  const owedCents = sumCents(rents.filter(({ dueOn }) => dueOn <= rent.dueOn));
  // A credit belongs to its own month, so those on later months are left out.
  const pool = rents.map((charge) =>
    charge.dueOn > rent.dueOn ? { ...charge, credits: [] } : charge,
  );
  return firstDayShort(pool, owedCents, graceEnd);
}
