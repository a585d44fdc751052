import { isExists } from 'date-fns/isExists';
import { dayOfMonth, toCalendarDate } from './calendar.js';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** `March`, from a date or a `YYYY-MM`. */
export const monthName = (date) => MONTHS[Number(date.slice(5, 7)) - 1];
export const shortMonthName = (date) => monthName(date).slice(0, 3);
/** `March 2027` */
export const formatMonth = (date) => `${monthName(date)} ${date.slice(0, 4)}`;
/** `Mar 9` */
export const formatDay = (date) => `${shortMonthName(date)} ${dayOfMonth(date)}`;
/** `Mar 9, 2027` */
export const formatDate = (date) => `${formatDay(date)}, ${date.slice(0, 4)}`;
/** `03/09/2027`, as a field shows it. */
export const slashedDate = (date) => `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;

// Numbers are read month first, as everywhere in the United States.
const SPELLINGS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}) (?<day>\d{1,2})$/,
  /^(?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/,
  /^(?<day>\d{1,2}) (?<month>[a-z]{3,}) (?<year>\d{4}|\d{2})$/,
  /^(?<month>\d{2})(?<day>\d{2})(?<year>\d{4})$/,
];

const monthNumber = (month) =>
  Number(month) || MONTHS.findIndex((name) => name.toLowerCase().startsWith(month)) + 1;

// Leases look a few years ahead and birth dates many years back.
function fullYear(year) {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) < 45 ? 2000 : 1900);
}

/** Reads a date as people type or paste it. Gives `{date}` or `{problem}`. */
export function readDate(text) {
  const words = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  const parts = SPELLINGS.map((spelling) => spelling.exec(words)).find(Boolean)?.groups;
  if (!parts) return { problem: 'Enter month, day and year, such as 03/14/2027.' };
  const [year, month, day] = [fullYear(parts.year), monthNumber(parts.month), Number(parts.day)];
  if (month < 1 || month > 12) return { problem: 'Put the month first, such as 03/14/2027.' };
  if (!isExists(year, month - 1, day)) {
    return { problem: `${MONTHS[month - 1]} ${year} has no day ${day}.` };
  }
  return { date: toCalendarDate(new Date(year, month - 1, day, 12)) };
}
