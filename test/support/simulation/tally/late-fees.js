import { getCreditedCents, sumBy, sumReductions } from './charges.js';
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
    usualGraceEnd < lease.activatedOn ? addDays(lease.activatedOn, lease.graceDays) : usualGraceEnd;
  const reversalDates = lease.payments
    .map(({ endedOn }) => endedOn)
    .filter((day) => day > graceEnd);
  return [addDays(graceEnd, 1), ...reversalDates.sort()].find(
    (day) =>
      !isCovered({ owed: [rent], paid: [rent], graceEnd, day }) &&
      !isCoveredByLateEntry(lease, rent, graceEnd, day),
  );
}

const isInTime = (payment, graceEnd, day) =>
  (payment?.autopayDueOn ?? payment?.paidOn) <= graceEnd &&
  !payment.isMistake &&
  !(payment.endedOn && payment.endedOn <= day);

/** Compares the charges `owed` with the payments on the charges `paid` that still stand on `day`. */
function isCovered({ owed, paid, graceEnd, day }) {
  const owedCents = sumBy(owed, (rent) => rent.amountCents - getCreditedCents(rent, graceEnd));
  const paidCents = sumBy(paid, (rent) =>
    sumReductions(rent, ({ payment }) => isInTime(payment, graceEnd, day)),
  );
  return owedCents - paidCents < MIN_PAYMENT_CENTS;
}

/** An offline payment entered after grace counts whichever month's rent it went to. */
function isCoveredByLateEntry(lease, rent, graceEnd, day) {
  const rents = lease.charges.filter(({ kind, isVoid }) => kind === 'rent' && !isVoid);
  const hasLateEntry = rents
    .flatMap(({ reductions }) => reductions)
    .some(({ payment }) => isInTime(payment, graceEnd, graceEnd) && payment.enteredOn > graceEnd);
  const owed = rents.filter(({ dueOn }) => dueOn <= rent.dueOn);
  return hasLateEntry && isCovered({ owed, paid: rents, graceEnd, day });
}
