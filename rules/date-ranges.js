import {
  daysBetween,
  monthEnd,
  monthStart,
  monthsBetween,
  plusDays,
  plusMonths,
} from './calendar.js';

const getYearStart = (date) => `${date.slice(0, 4)}-01-01`;

/** Returns the `monthCount` full months that end the day before `nextStart`. */
const getMonthsBefore = (nextStart, monthCount) => ({
  from: plusMonths(nextStart, -monthCount),
  to: plusDays(nextStart, -1),
});

/** Each preset maps `today` to an inclusive `{from, to}` range. */
export const DATE_RANGE_PRESETS = {
  thisMonth: (today) => ({ from: monthStart(today), to: monthEnd(today) }),
  lastMonth: (today) => getMonthsBefore(monthStart(today), 1),
  last6Months: (today) => ({ from: plusMonths(monthStart(today), -5), to: today }),
  yearToDate: (today) => ({ from: getYearStart(today), to: today }),
  last12Months: (today) => getMonthsBefore(monthStart(today), 12),
  lastYear: (today) => getMonthsBefore(getYearStart(today), 12),
};

/**
 * Returns the range to compare `{from, to}` with. A range that starts on the 1st moves back by whole
 * months, so both contain the same number of due days. Any other moves back by its length in days.
 */
export function getPreviousRange({ from, to }) {
  if (from !== monthStart(from)) {
    return { from: plusDays(from, -(daysBetween(from, to) + 1)), to: plusDays(from, -1) };
  }
  const monthCount = monthsBetween(from, to) + 1;
  const fullMonths = getMonthsBefore(from, monthCount);
  return to === monthEnd(to) ? fullMonths : { ...fullMonths, to: plusMonths(to, -monthCount) };
}
