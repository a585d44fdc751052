// What the passing of days does to a ledger: rent, the lease's end, late fees and autopay.
// Every step decides from stored facts, so running it twice or late gives the same charges.
import { earlierOf } from '@gablebook/rules/calendar.js';
import { getAutopayDate, runAutopay } from './autopay-debits.js';
import { addLateFees, listUnchargedFeeDates, voidUnearnedFees } from './late-fees.js';
import { cancelRentsAfterEnd, creditUnpaidDeposit, getDepositCreditDate } from './lease-end.js';
import { addDueRent, findNextRent } from './rents.js';

/** Replays each day that had work on it, in order, up to and including today. */
export function catchUp(ledger) {
  cancelRentsAfterEnd(ledger);
  voidUnearnedFees(ledger);
  for (
    let day = findNextWorkDate(ledger);
    day && day <= ledger.today;
    day = findNextWorkDate(ledger)
  ) {
    addDueRent(ledger, day);
    creditUnpaidDeposit(ledger, day);
    addLateFees(ledger, day);
    runAutopay(ledger, day);
  }
}

/** Returns the earliest date of a rent, deposit credit, autopay debit or late fee to come, or null. */
export function findNextWorkDate(ledger) {
  const days = [
    findNextRent(ledger)?.dueOn,
    getDepositCreditDate(ledger),
    getAutopayDate(ledger),
    ...listUnchargedFeeDates(ledger),
  ].filter(Boolean);
  return days.length > 0 ? days.reduce(earlierOf) : null;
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
