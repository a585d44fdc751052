import { daysBetween, earlierOf } from '../calendar.js';
import { shareOf, sumCents } from '../money.js';
import { iterateRents, lastDayOf } from '../rent-schedule.js';
import { isScheduledRent, isVoid } from './charge.js';

/** Returns whether `charge` is scheduled rent that is not void and not for a period after the end. */
export const isOwedRent = (lease, charge) =>
  isScheduledRent(charge) && !isVoid(charge) && charge.periodStart <= lastDayOf(lease);

/**
 * Returns `{charge, dayCount, amountCents}` for the rent charge whose period `endOn` cuts short, or
 * null. `lease` has its dates from before the change, so days cut earlier are not counted again.
 */
export function getUnusedDays(lease, charges, endOn) {
  const charge = charges.find(
    (rent) => !isVoid(rent) && rent.periodStart <= endOn && endOn < rent.periodEnd,
  );
  if (!charge || endOn >= lastDayOf(lease)) return null;
  const countDaysThrough = (date) => daysBetween(charge.periodStart, date) + 1;
  const getRentThrough = (date) =>
    shareOf(charge.amountCents, countDaysThrough(date), countDaysThrough(charge.periodEnd));
  const lastChargedDay = earlierOf(charge.periodEnd, lastDayOf(lease));
  return {
    charge,
    dayCount: daysBetween(endOn, lastChargedDay),
    amountCents: getRentThrough(lastChargedDay) - getRentThrough(endOn),
  };
}

/** Returns what ending `lease` on `endOn` does to `charges`, which are the API's, oldest first. */
export function previewEnding(lease, charges, endOn) {
  const allRents = charges.filter(isScheduledRent);
  const rents = allRents.filter((rent) => !isVoid(rent));
  const keptRents = rents.filter(({ periodStart }) => periodStart <= endOn);
  const laterRents = rents.filter(({ periodStart }) => periodStart > endOn);
  const endedLease = { ...lease, endOn, monthToMonth: false };
  const owedBackCents = sumCents(laterRents, 'paidCents');
  return {
    lastRent: [...keptRents, ...iterateRents(endedLease, allRents.at(-1)?.periodStart)].at(-1),
    removedCents: sumCents(laterRents) - sumCents(laterRents, 'creditedCents') - owedBackCents,
    owedBackCents,
    unusedDays: getUnusedDays(lease, charges, endOn),
  };
}
