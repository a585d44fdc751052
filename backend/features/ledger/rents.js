import { laterOf } from '@gablebook/rules/calendar.js';
import { isScheduledRent } from '@gablebook/rules/ledger/charge.js';
import { isOwedRent } from '@gablebook/rules/ledger/ending.js';
import { iterateRents } from '@gablebook/rules/rent-schedule.js';
import { enterCharge } from './entries.js';

/** Returns an iterator over the scheduled rents that are not charges yet. It may be infinite. */
export function iterateUnchargedRents({ lease, charges }) {
  const periodStarts = charges.filter(isScheduledRent).map(({ periodStart }) => periodStart);
  return iterateRents(lease, periodStarts.length > 0 ? periodStarts.reduce(laterOf) : null);
}

/** Returns the next rent that is not a charge yet, or null. */
export const findNextRent = (ledger) => iterateUnchargedRents(ledger).next().value ?? null;

export const listRentCharges = ({ lease, charges }) =>
  charges.filter((charge) => isOwedRent(lease, charge));

export const findRentCharge = (ledger, fromOn) =>
  listRentCharges(ledger).find(({ dueOn }) => dueOn >= fromOn);

/** Returns the first rent due date on or after `fromOn`, charged yet or not, or null. */
export function findNextRentDate(ledger, fromOn) {
  const charge = findRentCharge(ledger, fromOn);
  if (charge) return charge.dueOn;
  for (const { dueOn } of iterateUnchargedRents(ledger)) if (dueOn >= fromOn) return dueOn;
  return null;
}

export const enterRent = (ledger, rent) =>
  enterCharge(ledger, { kind: 'rent', rescheduledOn: ledger.lease.shortenedOn, ...rent });

export function addDueRent(ledger, day) {
  const rent = findNextRent(ledger);
  if (rent && rent.dueOn <= day) enterRent(ledger, rent);
}
