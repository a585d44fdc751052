import {
  END_OF_TIME,
  dayOfMonth,
  daysBetween,
  earlierOf,
  laterOf,
  monthStart,
  monthsBetween,
  plusDays,
  plusMonths,
  withDay,
} from './calendar.js';
import { shareOf } from './money.js';

/** A month-to-month lease runs past `endOn` until the landlord ends it. */
export const lastDayOf = (lease) => (lease.monthToMonth ? END_OF_TIME : lease.endOn);

/** A lease that began over a month ago is taken to be paid up, so its past is not billed. */
export const presetBillFrom = (startOn, today) =>
  startOn < plusMonths(today, -1) ? today : startOn;

/**
 * Yields the lease's rent charges in order, as `{periodStart, periodEnd, dueOn, amountCents}`,
 * leaving out periods that start on or before `after`. It is endless for a month-to-month lease.
 */
export function* iterateRents(lease, after = null) {
  const firstIndex = after ? Math.max(0, monthsBetween(lease.startOn, after)) : 0;
  for (let index = firstIndex; ; index += 1) {
    const period = getPeriod(lease, index);
    if (period.start > period.end) return;
    const isNew = !after || period.start > after;
    const rent = isNew && rentFor(lease, period);
    if (rent && rent.dueOn >= (lease.billFrom ?? lease.startOn)) yield rent;
  }
}

export const nextRent = (lease, after) => iterateRents(lease, after).next().value ?? null;

/** Returns the `first` and `last` rent charge, for the lease editor and the signed document. */
export function getRentOutline(lease) {
  const charges = lease.monthToMonth ? [nextRent(lease)] : [...iterateRents(lease)];
  return {
    first: charges[0] ?? null,
    last: charges.length > 1 ? charges.at(-1) : null,
  };
}

/** Returns whether `date` is the last day of a full rent period of `lease`. */
export const isPeriodEnd = (lease, date) =>
  dayOfMonth(plusDays(date, 1)) === dayOfMonth(getFirstPeriodStart(lease));

const getFirstPeriodStart = ({ startOn, dueDay }) =>
  dayOfMonth(startOn) === dueDay ? startOn : monthStart(startOn);

function getPeriod(lease, index) {
  const anchor = getFirstPeriodStart(lease);
  const fullStart = plusMonths(anchor, index);
  const fullEnd = plusDays(plusMonths(anchor, index + 1), -1);
  return {
    index,
    fullStart,
    fullEnd,
    start: laterOf(fullStart, lease.startOn),
    end: earlierOf(fullEnd, lastDayOf(lease)),
  };
}

function rentFor(lease, period) {
  const usualDueOn = withDay(period.fullStart, lease.dueDay);
  const dueOn = earlierOf(laterOf(usualDueOn, period.start), period.end);
  if (!lease.prorate && dueOn !== usualDueOn) return null;
  const amountCents = lease.prorate ? getProratedCents(lease, period) : lease.rentCents;
  return { periodStart: period.start, periodEnd: period.end, dueOn, amountCents };
}

function getProratedCents(lease, { index, start, end, fullStart, fullEnd }) {
  if (start === fullStart && end === fullEnd) return lease.rentCents;
  // The two part periods of a lease of whole months add up to exactly one rent.
  if (index > 0 && runsWholeMonths(lease)) {
    return lease.rentCents - getProratedCents(lease, getPeriod(lease, 0));
  }
  return shareOf(lease.rentCents, daysBetween(start, end) + 1, daysBetween(fullStart, fullEnd) + 1);
}

function runsWholeMonths({ startOn, endOn }) {
  const dayAfter = plusDays(endOn, 1);
  return plusMonths(startOn, monthsBetween(startOn, dayAfter)) === dayAfter;
}
