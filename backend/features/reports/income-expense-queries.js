import { earlierOf, laterOf, monthEnd, monthStart, plusDays } from '@gablebook/rules/calendar.js';
import { empty, prepareStatement, sql } from '../../db/sql.js';

const MONTH_KEY = sql`date_trunc('month', date::timestamp)::date`;

/** Selects whole months from `monthly_sums`, and the days before and after them from `daily_sums`. */
function selectStoredSums(ownerId, { from, to }) {
  const end = plusDays(to, 1);
  const monthsStart = earlierOf(
    from === monthStart(from) ? from : plusDays(monthEnd(from), 1),
    end,
  );
  const monthsEnd = laterOf(monthStart(end), monthsStart);
  const selectRange = (table, start, until) => sql`
    select date, category, amount_cents, entry_count from ${table}
    where owner_id = ${ownerId} and date >= ${start} and date < ${until}`;
  return sql`
    ${selectRange(sql`daily_sums`, from, monthsStart)} union all
    ${selectRange(sql`monthly_sums`, monthsStart, monthsEnd)} union all
    ${selectRange(sql`daily_sums`, monthsEnd, end)}`;
}

const selectEntries = (condition, { from, to }) => sql`
  select date, property_id, category, amount_cents, 1 as entry_count from transactions
  where ${condition} and date between ${from} and ${to}`;

/**
 * Returns the sums of both ranges as rows of `{isPrevious, groupKey, category, amountCents,
 * entryCount}`. `groupKey` is the first day of a month, or a property's id. The caller has checked
 * that `propertyId` belongs to the user.
 */
export function sumEntries({ db, user }, { by, propertyId, range, previousRange }) {
  const isInScope = propertyId ? sql`property_id = ${propertyId}` : sql`owner_id = ${user.id}`;
  const selectAmounts = (dates) =>
    propertyId ? selectEntries(isInScope, dates) : selectStoredSums(user.id, dates);
  const [groupKey, amounts] =
    by === 'property'
      ? [sql`property_id`, selectEntries(isInScope, range)]
      : [MONTH_KEY, selectAmounts(range)];
  return db.all(
    prepareStatement(sql`
      select false as is_previous, ${groupKey}::text as group_key, category,
        sum(amount_cents) as amount_cents, sum(entry_count) as entry_count
      from (${amounts}) amounts group by ${groupKey}, category
      union all
      select true, null, category, sum(amount_cents), sum(entry_count)
      from (${selectAmounts(previousRange)}) amounts group by category`),
  );
}

/** Returns the work-order costs dated in `range` that are not yet posted as expenses. */
export const sumUnpostedCosts = ({ db, user }, { propertyId, range }) =>
  db.first(
    prepareStatement(sql`
      select coalesce(sum(amount_cents), 0) as amount_cents,
        count(distinct work_order_id) as work_order_count
      from unposted_costs c
      where owner_id = ${user.id} and paid_on between ${range.from} and ${range.to}
        ${propertyId ? sql`and ${propertyId} = (select property_id from work_orders where id = c.work_order_id)` : empty}`),
  );
