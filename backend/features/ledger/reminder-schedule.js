import { earlierOf, plusDays } from '@gablebook/rules/calendar.js';
import { unreservedCents } from '@gablebook/rules/ledger/charge.js';
import { getGraceEndDate } from '@gablebook/rules/ledger/late-fee.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { forecastAutopayCents } from './catch-up.js';
import { iterateUnchargedRents, listRentCharges } from './rents.js';

const ADVANCE_NOTICE_DAYS = 3;

/** Returns the reminders to send on `date`, each `{kind, sendOn, dueOn, amountCents, chargeId}`. */
export const listRemindersOn = (ledger, date) =>
  listRemindersFrom(ledger, date)
    .filter(({ sendOn }) => sendOn === date)
    .map((reminder) => (reminder.kind === 'autopay' ? addDebitAmount(ledger, reminder) : reminder))
    .filter(({ amountCents }) => amountCents > 0);

const addDebitAmount = (ledger, reminder) => ({
  ...reminder,
  amountCents: forecastAutopayCents(ledger, reminder.dueOn),
});

/** Returns the first date on or after `fromOn` that may have a reminder, or null. */
export function findNextReminderDate(ledger, fromOn) {
  const dates = listRemindersFrom(ledger, fromOn).map(({ sendOn }) => sendOn);
  return dates.length > 0 ? dates.reduce(earlierOf) : null;
}

function listRemindersFrom(ledger, fromOn) {
  return listUnpaidRents(ledger, plusDays(fromOn, ADVANCE_NOTICE_DAYS))
    .flatMap((rent) => [
      { ...rent, kind: 'upcoming', sendOn: plusDays(rent.dueOn, -ADVANCE_NOTICE_DAYS) },
      { ...rent, kind: 'due', sendOn: rent.dueOn },
      { ...rent, kind: 'overdue', sendOn: plusDays(getGraceEndDate(ledger.lease, rent), 1) },
    ])
    .filter(({ sendOn }) => sendOn >= fromOn)
    .concat(listAutopayNoticesFrom(ledger, fromOn));
}

/**
 * Rent paid early gets no reminder, but autopay still takes the other charges on its due date.
 * Autopay is checked only on `sendOn`, because a renewal's may be inherited from another ledger.
 */
function listAutopayNoticesFrom(ledger, fromOn) {
  return listRentCharges(ledger)
    .filter((rent) => rent.dueOn >= plusDays(fromOn, ADVANCE_NOTICE_DAYS))
    .filter((rent) => unreservedCents(rent) < MIN_PAYMENT_CENTS)
    .map(({ id, dueOn }) => ({
      kind: 'autopay',
      sendOn: plusDays(dueOn, -ADVANCE_NOTICE_DAYS),
      dueOn,
      chargeId: id,
    }));
}

/**
 * Returns the unpaid rents, charged yet or not, through the first one due on or after `untilOn`.
 * Rent that a pending payment covers counts as paid, since the tenant has nothing left to do.
 */
function listUnpaidRents(ledger, untilOn) {
  const rents = listRentCharges(ledger)
    .map((rent) => ({
      chargeId: rent.id,
      dueOn: rent.dueOn,
      rescheduledOn: rent.rescheduledOn,
      amountCents: unreservedCents(rent),
    }))
    .filter(({ amountCents }) => amountCents >= MIN_PAYMENT_CENTS);
  for (const { dueOn, amountCents } of iterateUnchargedRents(ledger)) {
    rents.push({ chargeId: null, dueOn, amountCents });
    if (dueOn >= untilOn) break;
  }
  return rents;
}
