import { getCreditedCents, sumBy } from './charges.js';
import { addDays } from './dates.js';
import { MIN_PAYMENT_CENTS } from './payments.js';

export function getFeeCents({ lateFeeType, lateFeeValue, rentCents }, rent) {
  const feeCents =
    lateFeeType === 'flat' ? lateFeeValue : Math.round((rentCents * lateFeeValue) / 100);
  return Math.min(feeCents, rent.amountCents);
}

/** Returns the first day after grace on which `rent` was not covered in time, or undefined. */
export function findFeeDate(lease, rent) {
  const usualGraceEnd = addDays(rent.dueOn, lease.graceDays);
  const graceEnd =
    usualGraceEnd < rent.knownOn ? addDays(rent.knownOn, lease.graceDays) : usualGraceEnd;
  const reversalDates = lease.payments
    .map(({ endedOn }) => endedOn)
    .filter((day) => day > graceEnd);
  return [addDays(graceEnd, 1), ...reversalDates.sort()].find(
    (day) =>
      !isCovered([rent], rent.reductions, graceEnd, day) &&
      !isCoveredByLateEntry(lease, rent, graceEnd, day),
  );
}

const isInTime = (payment, graceEnd, day) =>
  (payment?.autopayDueOn ?? payment?.paidOn) <= graceEnd &&
  !payment.isMistake &&
  !(payment.endedOn && payment.endedOn <= day);

const sumCents = (reductions) => sumBy(reductions, ({ cents }) => cents);

const sumOwedCents = (rents, asOf) =>
  sumBy(rents, (rent) => rent.amountCents - getCreditedCents(rent, asOf));

/** Compares `rents` with the payments among `reductions` that are not reversed by `day`. */
function isCovered(rents, reductions, graceEnd, day) {
  const paidCents = sumCents(reductions.filter(({ payment }) => isInTime(payment, graceEnd, day)));
  return sumOwedCents(rents, graceEnd) - paidCents < MIN_PAYMENT_CENTS;
}

/**
 * An offline payment entered after grace counts whichever month's rent it went to. Unless its charge
 * was chosen, what it paid on other charges counts too, up to the rent unpaid on its date.
 */
function isCoveredByLateEntry(lease, rent, graceEnd, day) {
  const listInTime = (charges) =>
    charges
      .flatMap(({ reductions }) => reductions)
      .filter(({ payment }) => isInTime(payment, graceEnd, graceEnd))
      .toSorted((first, second) => first.payment.paidOn.localeCompare(second.payment.paidOn));
  const rents = lease.charges.filter(({ kind, isVoid }) => kind === 'rent' && !isVoid);
  const listDueBy = (date) => rents.filter(({ dueOn }) => dueOn <= date);

  const reductions = listInTime(rents);
  for (const { payment, cents } of listInTime(
    lease.charges.filter(({ kind }) => kind !== 'rent'),
  )) {
    if (!(payment.enteredOn > graceEnd) || payment.chosenCharge) continue;
    const { paidOn } = payment;
    const paidCents = sumCents(reductions.filter((other) => other.payment.paidOn <= paidOn));
    const unpaidCents = sumOwedCents(listDueBy(paidOn), paidOn) - paidCents;
    if (unpaidCents > 0) reductions.push({ payment, cents: Math.min(cents, unpaidCents) });
  }
  const hasLateEntry = reductions.some(({ payment }) => payment.enteredOn > graceEnd);
  return hasLateEntry && isCovered(listDueBy(rent.dueOn), reductions, graceEnd, day);
}
