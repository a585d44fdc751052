import { formatDate } from './date-text.js';
import { lateFeeCents } from './ledger/late-fee.js';
import { formatMoney } from './money.js';
import { getRentOutline } from './rent-schedule.js';

/** `1st`, `2nd`, `11th`, `23rd` */
const ordinal = (day) =>
  `${day}${(Math.floor(day / 10) !== 1 && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;

const chargeText = (charge) =>
  charge && `${formatMoney(charge.amountCents)}, due ${formatDate(charge.dueOn)}`;

function lateFeeText(lease) {
  const fee = lateFeeCents(lease);
  if (fee === 0) return 'None';
  const percent = lease.lateFeeType === 'percent' ? ` (${lease.lateFeeValue}% of rent)` : '';
  const days = lease.graceDays === 1 ? '1 day' : `${lease.graceDays} days`;
  return `${formatMoney(fee)}${percent}, ${lease.graceDays ? `after ${days} of grace` : 'with no grace'}`;
}

function depositText({ depositCents, depositHeld, previousLeaseId }) {
  if (depositCents === 0) return 'None';
  if (depositHeld) return `${formatMoney(depositCents)}, already held`;
  return `${formatMoney(depositCents)}${previousLeaseId ? ', counting what is already held' : ''}`;
}

/**
 * A lease's figures in words, as `{label, value}`. The editor previews them and the parties sign
 * them, so they are the document's own text and are not translated. A rent among `charges` keeps
 * its charged amount, which ending the lease early does not prorate.
 */
export function describeMoneyTerms(lease, charges = []) {
  const outline = getRentOutline(lease);
  const [first, last] = [outline.first, outline.last].map(
    (rent) => rent && (charges.find(({ periodStart }) => periodStart === rent.periodStart) ?? rent),
  );
  const term = `${formatDate(lease.startOn)} to ${formatDate(lease.endOn)}`;
  return [
    { label: 'Term', value: lease.monthToMonth ? `${term}, then month to month` : term },
    {
      label: 'Rent',
      value: `${formatMoney(lease.rentCents)} a month, due on the ${ordinal(lease.dueDay)}`,
    },
    { label: 'First charge', value: chargeText(first) ?? 'None' },
    { label: 'Last charge', value: chargeText(last) },
    { label: 'Deposit', value: depositText(lease) },
    { label: 'Late fee', value: lateFeeText(lease) },
  ].filter(({ value }) => value);
}

/** Returns the lease's status, or `upcoming` for an active lease that has not started. */
export const getLeasePhase = ({ status, startOn, today }) =>
  status === 'active' && startOn > today ? 'upcoming' : status;
