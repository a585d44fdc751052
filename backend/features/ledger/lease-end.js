import { END_OF_TIME, earlierOf } from '@gablebook/rules/calendar.js';
import {
  hasMoneyOnIt,
  isScheduledRent,
  isVoid,
  paidCents,
  unreservedCents,
} from '@gablebook/rules/ledger/charge.js';
import { getUnusedDays } from '@gablebook/rules/ledger/ending.js';
import { sumCents } from '@gablebook/rules/money.js';
import { isPeriodEnd, lastDayOf } from '@gablebook/rules/rent-schedule.js';
import { enterCredit, enterVoid } from './entries.js';

const rentAfterEnd = ({ lease, charges }) =>
  charges.filter((charge) => charge.periodStart > lastDayOf(lease) && !isVoid(charge));

/** Voids each of `rents`. One with a payment on it cannot be void, so its remainder is credited. */
export function cancelRents(ledger, rents) {
  for (const rent of rents) {
    const amountCents = unreservedCents(rent);
    if (!hasMoneyOnIt(rent)) enterVoid(ledger, rent, 'lease_ended');
    else if (amountCents > 0) {
      const on = earlierOf(rent.dueOn, ledger.today);
      enterCredit(ledger, rent, { amountCents, on, note: 'The lease ended before this period' });
    }
  }
}

export const cancelRentsAfterEnd = (ledger) => cancelRents(ledger, rentAfterEnd(ledger));

/** What the tenant paid for periods after the lease's end. */
export const owedBackCents = (ledger) =>
  rentAfterEnd(ledger).reduce((sum, rent) => sum + paidCents(rent), 0);

/** Credits the days of `leaseBeforeEnding` that the ledger's lease no longer has, if still unpaid. */
export function creditUnusedDays(ledger, leaseBeforeEnding) {
  const unusedDays = getUnusedDays(leaseBeforeEnding, ledger.charges, ledger.lease.endOn);
  if (!unusedDays) return;
  const { charge, dayCount } = unusedDays;
  const amountCents = Math.min(unusedDays.amountCents, unreservedCents(charge));
  const note = `${dayCount} unused ${dayCount === 1 ? 'day' : 'days'}`;
  if (amountCents > 0) enterCredit(ledger, charge, { amountCents, note });
}

/** A period is charged only once, so one that the end date shortened or voided cannot be billed. */
export const canBillPastEnd = ({ lease, charges }) =>
  charges
    .filter(isScheduledRent)
    .every((rent) => rent.periodStart <= lease.endOn && isPeriodEnd(lease, rent.periodEnd));

/**
 * Returns the unpaid deposit that is credited on the tenancy's last day, as `{charge, amountCents}`.
 * Deposit money that was settled and then reversed stays owed.
 */
function getDepositCredits({ charges, depositEntries, otherLeasesDepositCents }) {
  const deposits = charges.filter(({ kind }) => kind === 'deposit');
  const receivedCents = deposits.reduce((sum, charge) => sum + paidCents(charge), 0);
  const netHeldCents = receivedCents + sumCents(depositEntries) + otherLeasesDepositCents;
  let overdrawnCents = Math.max(0, -netHeldCents);
  return deposits.flatMap((charge) => {
    const debtCents = Math.min(overdrawnCents, unreservedCents(charge));
    overdrawnCents -= debtCents;
    const amountCents = unreservedCents(charge) - debtCents;
    return amountCents > 0 ? [{ charge, amountCents }] : [];
  });
}

export const getDepositCreditDate = (ledger) =>
  ledger.tenancyLastDay < END_OF_TIME && getDepositCredits(ledger).length > 0
    ? ledger.tenancyLastDay
    : null;

export function creditUnpaidDeposit(ledger, day) {
  const on = getDepositCreditDate(ledger);
  if (!on || on > day) return;
  for (const { charge, amountCents } of getDepositCredits(ledger)) {
    enterCredit(ledger, charge, { amountCents, on, note: 'Unpaid when the lease ended' });
  }
}
