// What the passing of days does to a ledger: rent, the lease's end, late fees and autopay.
// Every step decides from stored facts, so running it twice or late gives the same charges.
import { earlierOf, laterOf, plusDays } from '@gablebook/rules/calendar.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { isScheduledRent } from '@gablebook/rules/ledger/charge.js';
import { isOwedRent } from '@gablebook/rules/ledger/ending.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { rentSchedule } from '@gablebook/rules/rent-schedule.js';
import { sha256 } from '../../http/secrets.js';
import { enterCharge, enterPayment } from './entries.js';
import { addLateFees, comingFeeDates, voidUnearnedFees } from './late-fees.js';
import { cancelRentsAfterEnd, creditUnpaidDeposit, getDepositCreditDate } from './lease-end.js';

/** Replays each day that had work on it, in order, up to and including today. */
export function catchUp(ledger) {
  cancelRentsAfterEnd(ledger);
  voidUnearnedFees(ledger);
  for (
    let day = findNextWorkDate(ledger);
    day && day <= ledger.today;
    day = findNextWorkDate(ledger)
  ) {
    raiseRent(ledger, day);
    creditUnpaidDeposit(ledger, day);
    addLateFees(ledger, day);
    runAutopay(ledger, day);
  }
}

/** The first day on which something is waiting to happen, or null if nothing ever will. */
export function findNextWorkDate(ledger) {
  const days = [
    comingRent(ledger)?.dueOn,
    getDepositCreditDate(ledger),
    getAutopayDate(ledger),
    ...comingFeeDates(ledger),
  ].filter(Boolean);
  return days.length > 0 ? days.reduce(earlierOf) : null;
}

/** Returns an iterator over the scheduled rents that are not charges yet. It may be infinite. */
export function iterateUnchargedRents({ lease, charges }) {
  const periodStarts = charges.filter(isScheduledRent).map(({ periodStart }) => periodStart);
  return rentSchedule(lease, periodStarts.length > 0 ? periodStarts.reduce(laterOf) : null);
}

/** Returns the next rent that is not a charge yet, or null. */
export const comingRent = (ledger) => iterateUnchargedRents(ledger).next().value ?? null;

export const listRentCharges = ({ lease, charges }) =>
  charges.filter((charge) => isOwedRent(lease, charge));

const findRentCharge = (ledger, fromOn) =>
  listRentCharges(ledger).find(({ dueOn }) => dueOn >= fromOn);

/** Returns the first rent due date on or after `fromOn`, charged yet or not, or null. */
export function findNextRentDate(ledger, fromOn) {
  const charge = findRentCharge(ledger, fromOn);
  if (charge) return charge.dueOn;
  for (const { dueOn } of iterateUnchargedRents(ledger)) if (dueOn >= fromOn) return dueOn;
  return null;
}

export const enterRent = (ledger, rent) => enterCharge(ledger, { kind: 'rent', ...rent });

function raiseRent(ledger, day) {
  const rent = comingRent(ledger);
  if (rent && rent.dueOn <= day) enterRent(ledger, rent);
}

/** Returns the due date of the first rent charge that autopay has not run for, or null. */
function getAutopayDate(ledger) {
  if (!ledger.autopay?.active) return null;
  return findRentCharge(ledger, ledger.autopay.fromOn)?.dueOn ?? null;
}

function runAutopay(ledger, day) {
  const dueOn = getAutopayDate(ledger);
  if (!dueOn || dueOn > day) return;
  const { autopay } = ledger;
  autopay.fromOn = plusDays(dueOn, 1);
  const due = ledger.charges.filter((charge) => charge.dueOn <= dueOn);
  const amountCents = balanceOf(due, dueOn).payableCents;
  if (amountCents < MIN_PAYMENT_CENTS) return;
  const { tenantId: payerId, method, methodLabel, paymentMethodRef } = autopay;
  enterPayment(
    ledger,
    {
      id: deriveDebitId(ledger.lease.id, dueOn),
      payerId,
      method,
      methodLabel,
      paymentMethodRef,
      amountCents,
      status: 'pending',
      autopayDueOn: dueOn,
    },
    due,
  );
}

/**
 * Returns a name-based UUID (version 8). After a database restore the gateway then receives the same
 * payment id again, and does not debit twice.
 */
function deriveDebitId(leaseId, dueOn) {
  const digest = sha256(`autopay ${leaseId} ${dueOn}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Returns what autopay will take on `dueOn` if nothing changes, by catching up a copy of `ledger`. */
export function forecastAutopayCents(ledger, dueOn) {
  const { charges, payments, depositEntries, autopay } = ledger;
  const copy = {
    ...ledger,
    ...structuredClone({ charges, payments, depositEntries, autopay }),
    today: dueOn,
  };
  catchUp(copy);
  return copy.payments.find(({ autopayDueOn }) => autopayDueOn === dueOn)?.amountCents ?? 0;
}
