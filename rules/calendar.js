// A calendar date is the text `YYYY-MM-DD`. It sorts and compares as text and has no time zone,
// so it reads the same on every device.
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** Stands for "no end" wherever a date is compared. */
export const END_OF_TIME = '9999-12-31';

const twoDigits = (number) => String(number).padStart(2, '0');

/** Noon, so that a daylight-saving change can't move it to another day. */
export const toLocalNoon = (date) =>
  new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, dayOfMonth(date), 12);

export const toCalendarDate = (day) =>
  `${day.getFullYear()}-${twoDigits(day.getMonth() + 1)}-${twoDigits(day.getDate())}`;

export const dateIn = (timeZone, instant) =>
  toCalendarDate(new TZDate(new Date(instant).getTime(), timeZone));

export const dayOfMonth = (date) => Number(date.slice(8, 10));
const monthOf = (date) => date.slice(0, 7);
export const withDay = (date, day) => `${monthOf(date)}-${twoDigits(day)}`;
export const monthStart = (date) => withDay(date, 1);
export const monthEnd = (date) => toCalendarDate(lastDayOfMonth(toLocalNoon(monthStart(date))));

export const plusDays = (date, days) => toCalendarDate(addDays(toLocalNoon(date), days));
export const plusMonths = (date, months) => toCalendarDate(addMonths(toLocalNoon(date), months));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(toLocalNoon(to), toLocalNoon(from));
export const monthsBetween = (from, to) =>
  differenceInCalendarMonths(toLocalNoon(to), toLocalNoon(from));

export const earlierOf = (a, b) => (a <= b ? a : b);
export const laterOf = (a, b) => (a >= b ? a : b);
export const compareDates = (a, b) => (a < b ? -1 : Number(a > b));

/** Every `YYYY-MM` that the range touches. */
export const monthsOfRange = (from, to) =>
  Array.from({ length: monthsBetween(from, to) + 1 }, (_, index) =>
    monthOf(plusMonths(monthStart(from), index)),
  );
