import { INCOME_CATEGORY_OF_CHARGE } from '../categories.js';
import { groupBy } from '../lists.js';
import { sumCents } from '../money.js';

/**
 * What a payment puts in the books, as `{category, date, amountCents}`: one entry per kind of
 * charge on its own date and, if it came back, the opposite entries on that day.
 */
export function incomeOf(payment, charges) {
  if (!['succeeded', 'refunded'].includes(payment.status)) return [];
  const shares = charges.flatMap(({ kind, allocations }) =>
    allocations
      .filter((allocation) => allocation.payment === payment)
      .map(({ amountCents }) => ({ category: INCOME_CATEGORY_OF_CHARGE[kind], amountCents })),
  );
  const received = [...groupBy(shares, (share) => share.category)].map(([category, parts]) => ({
    category,
    date: payment.paidOn,
    amountCents: sumCents(parts),
  }));
  if (payment.status === 'succeeded') return received;
  const returned = received.map((entry) => ({
    ...entry,
    date: payment.endedOn,
    amountCents: -entry.amountCents,
  }));
  return [...received, ...returned];
}
