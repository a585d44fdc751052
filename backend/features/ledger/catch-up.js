// What the passing of days does to a ledger: rent, the lease's end, late fees and autopay.
// Every step decides from stored facts, so running it twice or late gives the same charges.
import { earlierOf, laterOf, plusDays } from '@gablebook/rules/calendar.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { isScheduledRent, isVoid } from '@gablebook/rules/ledger/charge.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { nextRent } from '@gablebook/rules/rent-schedule.js';
import { enterCharge, enterPayment } from './entries.js';
import { addLateFees, comingFeeDates, dropUnearnedFees } from './late-fees.js';
import { creditUnpaidDeposit, depositCreditDate, dropRentAfterEnd } from './lease-end.js';

/** Replays each day that had work on it, in order, up to and including today. */
export function catchUp(ledger) {
  dropRentAfterEnd(ledger);
  dropUnearnedFees(ledger);
  for (let day = nextWorkDay(ledger); day && day <= ledger.today; day = nextWorkDay(ledger)) {
    raiseRent(ledger, day);
    creditUnpaidDeposit(ledger, day);
    addLateFees(ledger, day);
    runAutopay(ledger, day);
  }
}

/** The first day on which something is waiting to happen, or null if nothing ever will. */
export function nextWorkDay(ledger) {
  const days = [
    comingRent(ledger)?.dueOn,
    depositCreditDate(ledger),
    autopayDate(ledger),
    ...comingFeeDates(ledger),
  ].filter(Boolean);
  return days.length > 0 ? days.reduce(earlierOf) : null;
}

/** The next rent that is not yet a charge. */
export function comingRent({ lease, charges }) {
  const raised = charges.filter(isScheduledRent).map(({ periodStart }) => periodStart);
  return nextRent(lease, raised.length > 0 ? raised.reduce(laterOf) : null);
}

export const enterRent = (ledger, rent) => enterCharge(ledger, { kind: 'rent', ...rent });

function raiseRent(ledger, day) {
  const rent = comingRent(ledger);
  if (rent && rent.dueOn <= day) enterRent(ledger, rent);
}

/** The due date of the first raised rent that autopay has yet to run for. */
export function autopayDate({ autopay, charges }) {
  if (!autopay?.active) return null;
  const isWaiting = (charge) =>
    isScheduledRent(charge) && !isVoid(charge) && charge.dueOn >= autopay.fromOn;
  return charges.find(isWaiting)?.dueOn ?? null;
}

function runAutopay(ledger, day) {
  const dueOn = autopayDate(ledger);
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
