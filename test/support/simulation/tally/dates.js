// The tally is the simulation's expected state. It imports nothing from the product, and prefers
// walking over every day to the product's interval arithmetic.
const DAY_MS = 24 * 60 * 60 * 1000;

export const NO_END = '9999-12-31';

export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

export const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const listDays = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const getDayOfMonth = (date) => Number(date.slice(8));

export const getMonth = (date) => date.slice(0, 7);

export const getEarliest = (...dates) => dates.sort()[0];

export const getLatest = (...dates) => dates.sort().at(-1);

/** Returns the same day `monthCount` months on, or that month's last day if it is shorter. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + monthCount, day);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}
