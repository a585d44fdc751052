import { laterOf } from '@gablebook/rules/calendar.js';
import { formatDate, formatDay } from '@gablebook/rules/date-text.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { isVoid } from '@gablebook/rules/ledger/charge.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { formatMoney, sumCents } from '@gablebook/rules/money.js';
import { placeName } from '@gablebook/rules/place.js';
import { forecastAutopayCents } from '../ledger/catch-up.js';

const DESCRIBERS = {
  upcoming: describeUpcoming,
  due: describeDue,
  overdue: describeOverdue,
  autopay: describeOtherCharges,
};

/** Returns one notice per kind, because all back-billed rents become overdue on the same day. */
export function buildReminderNotices(ledger, reminders) {
  const { lease } = ledger;
  return Array.from(
    groupBy(reminders, (reminder) => reminder.kind),
    ([kind, group]) => {
      const { subject, sentences } = DESCRIBERS[kind](ledger, {
        dueOn: group[0].dueOn,
        amountCents: sumCents(group),
        chargeIds: group.map(({ chargeId }) => chargeId),
      });
      return {
        userIds: lease.tenantIds,
        topic: 'reminders',
        subject,
        text: sentences.filter(Boolean).join(' '),
        link: `/portal?leaseId=${lease.id}`,
        quietHoursPropertyId: lease.propertyId,
      };
    },
  );
}

const describeRent = ({ lease }, { amountCents }) =>
  `Rent of ${formatMoney(amountCents)} for ${placeName(lease)}`;

function describeUpcoming(ledger, rent) {
  return {
    subject: `Rent of ${formatMoney(rent.amountCents)} is due ${formatDay(rent.dueOn)}`,
    sentences: [
      `${describeRent(ledger, rent)} is due on ${formatDate(rent.dueOn)}.`,
      ledger.autopay?.active ? describeAutopay(ledger, rent.dueOn) : describeTotalDue(ledger, rent),
    ],
  };
}

function describeDue(ledger, rent) {
  return {
    subject: `Rent of ${formatMoney(rent.amountCents)} is due today`,
    sentences: [
      `${describeRent(ledger, rent)} is due today, ${formatDate(rent.dueOn)}.`,
      describeTotalDue(ledger, rent),
    ],
  };
}

function describeOverdue(ledger, rent) {
  const feeCents = sumCents(
    ledger.charges.filter((fee) => rent.chargeIds.includes(fee.rentChargeId) && !isVoid(fee)),
  );
  return {
    subject: `Rent of ${formatMoney(rent.amountCents)} is overdue`,
    sentences: [
      `${describeRent(ledger, rent)} is overdue, since ${formatDate(rent.dueOn)}.`,
      feeCents > 0 && `A late fee of ${formatMoney(feeCents)} has been added.`,
      describeTotalDue(ledger, rent),
    ],
  };
}

function describeOtherCharges(ledger, { dueOn, amountCents }) {
  return {
    subject: `Autopay will take ${formatMoney(amountCents)} on ${formatDay(dueOn)}`,
    sentences: [
      `The rent for ${placeName(ledger.lease)} is covered, but other charges are due by ${formatDate(dueOn)}.`,
      describeAutopay(ledger, dueOn),
    ],
  };
}

function describeAutopay(ledger, dueOn) {
  const { name } = ledger.lease.tenants.find(({ userId }) => userId === ledger.autopay.tenantId);
  const amount = formatMoney(forecastAutopayCents(ledger, dueOn));
  return `Autopay will take ${amount} from ${name} that day.`;
}

function describeTotalDue({ charges, today }, rent) {
  const cutoffOn = laterOf(today, rent.dueOn);
  const otherCharges = charges.filter(
    ({ id, dueOn }) => dueOn <= cutoffOn && !rent.chargeIds.includes(id),
  );
  const { payableCents } = balanceOf(otherCharges, today);
  return payableCents > 0 && `In all, ${formatMoney(rent.amountCents + payableCents)} is due.`;
}
