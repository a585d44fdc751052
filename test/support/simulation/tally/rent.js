import { NO_END, addDays, addMonths, getDayOfMonth, getMonth, listDays } from './dates.js';

export const getLastDay = (lease) => (lease.monthToMonth ? NO_END : lease.endOn);

export const prorate = (cents, dayCount, totalDayCount) =>
  Math.round((cents * dayCount) / totalDayCount);

/** Returns the rents of `lease` due by `throughDate`, as `{days, dueOn, amountCents}`. */
export function listRents(lease, throughDate) {
  const startsOnDueDay = getDayOfMonth(lease.startOn) === lease.dueDay;
  const rents = [];
  let periodStart = startsOnDueDay ? lease.startOn : `${getMonth(lease.startOn)}-01`;
  while (periodStart <= throughDate && periodStart <= getLastDay(lease)) {
    const nextStart = addMonths(periodStart, 1);
    rents.push(computeRent(lease, listDays(periodStart, addDays(nextStart, -1)), rents[0]));
    periodStart = nextStart;
  }
  return rents.filter((rent) => rent && rent.dueOn >= lease.billFrom && rent.dueOn <= throughDate);
}

function computeRent(lease, periodDays, firstRent) {
  const days = periodDays.filter((day) => day >= lease.startOn && day <= getLastDay(lease));
  const dueDay = periodDays.find((day) => getDayOfMonth(day) === lease.dueDay);
  if (!lease.prorate) {
    return days.includes(dueDay) ? { days, dueOn: dueDay, amountCents: lease.rentCents } : null;
  }
  const isLastPart = firstRent && days.length < periodDays.length;
  const amountCents =
    isLastPart && hasWholeMonths(lease)
      ? lease.rentCents - firstRent.amountCents
      : prorate(lease.rentCents, days.length, periodDays.length);
  return { days, dueOn: days.find((day) => day >= dueDay) ?? days.at(-1), amountCents };
}

function hasWholeMonths({ startOn, endOn }) {
  let monthCount = 1;
  while (addMonths(startOn, monthCount) <= endOn) monthCount += 1;
  return addMonths(startOn, monthCount) === addDays(endOn, 1);
}
