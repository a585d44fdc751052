import { monthEnd, monthStart, plusDays, plusMonths } from './calendar.js';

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
  yearToDate: (today) => ({ from: getYearStart(today), to: today }),
  last12Months: (today) => getMonthsBefore(monthStart(today), 12),
  lastYear: (today) => getMonthsBefore(getYearStart(today), 12),
};
