// A charge here carries its own history: `allocations`, each with its `payment`, and `credits`.
import { END_OF_TIME, laterOf } from '../calendar.js';
import { sumCents } from '../money.js';
import { stretchesOf } from './stretches.js';

export const CHARGE_KINDS = ['rent', 'late_fee', 'deposit', 'other'];

/** A manual charge is preset to fall due this many days ahead, so autopay never springs it. */
export const CHARGE_NOTICE_DAYS = 10;

/** How many days ahead a tenant may raise the next rent, to pay it early. */
export const EARLY_RENT_DAYS = 10;

export const isVoid = (charge) => Boolean(charge.voidReason);
export const isScheduledRent = (charge) => Boolean(charge.periodStart);

const allocatedCents = (charge, status) =>
  sumCents(charge.allocations.filter(({ payment }) => payment.status === status));

export const paidCents = (charge) => allocatedCents(charge, 'succeeded');
export const pendingCents = (charge) => allocatedCents(charge, 'pending');
export const creditedCents = (charge) => sumCents(charge.credits);

export const unpaidCents = (charge) =>
  isVoid(charge) ? 0 : charge.amountCents - paidCents(charge) - creditedCents(charge);

/** What a new payment or credit may still take, since pending payments reserve their share. */
export const unreservedCents = (charge) => unpaidCents(charge) - pendingCents(charge);

export const hasMoneyOnIt = (charge) => paidCents(charge) + pendingCents(charge) > 0;

export function statusOf(charge) {
  if (isVoid(charge)) return 'void';
  return unpaidCents(charge) === 0 ? 'paid' : 'open';
}

/** What was unpaid on each day from the due date on. Pending money is not yet paid. */
export function unpaidStretches(charge) {
  if (isVoid(charge)) return [];
  return stretchesFrom(charge.dueOn, charge, ['succeeded', 'refunded']);
}

/**
 * Dates `cents` that go to a charge, as `{on, amountCents}` parts. Money dated before a return
 * can't count until the day that the return reopened the charge, or the charge would be below
 * zero in between.
 */
export function datedParts(charge, cents, earliestOn) {
  const stretches = stretchesFrom(earliestOn, charge, ['pending', 'succeeded', 'refunded']);
  const parts = [];
  let undated = cents;
  let on = END_OF_TIME;
  for (const stretch of stretches.reverse()) {
    if (stretch.untilOn !== on) break;
    if (stretch.cents < undated) {
      parts.unshift({ on, amountCents: undated - stretch.cents });
      undated = stretch.cents;
    }
    on = stretch.fromOn;
  }
  return [{ on, amountCents: undated }, ...parts];
}

function stretchesFrom(firstDay, charge, countedStatuses) {
  const changes = [];
  const add = (on, cents) => changes.push({ on: laterOf(on, firstDay), cents });
  add(firstDay, charge.amountCents);
  for (const { creditedOn, amountCents } of charge.credits) add(creditedOn, -amountCents);
  for (const { appliedOn, amountCents, payment } of charge.allocations) {
    if (!countedStatuses.includes(payment.status)) continue;
    add(appliedOn, -amountCents);
    if (payment.status === 'refunded') add(laterOf(payment.endedOn, appliedOn), amountCents);
  }
  return stretchesOf(changes);
}
