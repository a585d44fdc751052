import { earlierOf } from '@gablebook/rules/calendar.js';
import {
  hasMoneyOnIt,
  isVoid,
  paidCents,
  returnedCents,
  unreservedCents,
} from '@gablebook/rules/ledger/charge.js';
import { lastDayOf } from '@gablebook/rules/rent-schedule.js';
import { enterCredit, enterVoid } from './entries.js';

const rentAfterEnd = ({ lease, charges }) =>
  charges.filter((charge) => charge.periodStart > lastDayOf(lease) && !isVoid(charge));

/** Rent for periods after an early end is not owed. One with money on it can't be void. */
export function dropRentAfterEnd(ledger) {
  for (const rent of rentAfterEnd(ledger)) {
    const amountCents = unreservedCents(rent);
    if (!hasMoneyOnIt(rent)) enterVoid(ledger, rent, 'lease_ended');
    else if (amountCents > 0) {
      const on = earlierOf(rent.dueOn, ledger.today);
      enterCredit(ledger, rent, { amountCents, on, note: 'The lease ended before this period' });
    }
  }
}

/** What the tenant paid for periods after the lease's end. */
export const owedBackCents = (ledger) =>
  rentAfterEnd(ledger).reduce((sum, rent) => sum + paidCents(rent), 0);

/**
 * Deposit that is still unpaid and that the end of the tenancy will forgive. A renewal goes on
 * needing it. Money that was settled and then came back from the bank is a debt, not a deposit.
 */
function forgivenDeposits({ charges, depositEntries, isRenewed }) {
  if (isRenewed) return [];
  const deposits = charges.filter(({ kind }) => kind === 'deposit');
  const paid = deposits.reduce((sum, charge) => sum + paidCents(charge), 0);
  let overdrawn = Math.max(
    0,
    -depositEntries.reduce((sum, entry) => sum + entry.amountCents, paid),
  );
  return deposits.flatMap((charge) => {
    const debt = Math.min(overdrawn, returnedCents(charge), unreservedCents(charge));
    overdrawn -= debt;
    const amountCents = unreservedCents(charge) - debt;
    return amountCents > 0 ? [{ charge, amountCents }] : [];
  });
}

export const depositCreditDate = (ledger) =>
  !ledger.lease.monthToMonth && forgivenDeposits(ledger).length > 0 ? ledger.lease.endOn : null;

export function creditUnpaidDeposit(ledger, day) {
  const on = depositCreditDate(ledger);
  if (!on || on > day) return;
  for (const { charge, amountCents } of forgivenDeposits(ledger)) {
    enterCredit(ledger, charge, { amountCents, on, note: 'Unpaid when the lease ended' });
  }
}
