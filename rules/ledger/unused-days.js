import { daysBetween, earlierOf } from '../calendar.js';
import { shareOf } from '../money.js';
import { lastDayOf } from '../rent-schedule.js';
import { isVoid } from './charge.js';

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
