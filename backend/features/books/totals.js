import { CATEGORIES_BY_TYPE } from '@gablebook/rules/categories.js';
import { sumCents } from '@gablebook/rules/money.js';
import { isInNetIncome } from '@gablebook/rules/reports/income-expense.js';
import { sql } from '../../db/sql.js';
import { buildSummaryConditions, hasEntryLevelFilter } from './filters.js';

/** Returns the totals of the filtered entries. As in the income report, `belowNet` is kept apart. */
export async function getEntryTotals(ctx, filters, entryConditions) {
  const sums = await ctx.db.all(selectCategorySums(ctx, filters, entryConditions));
  const isBelowNet = ({ category }) => !isInNetIncome(category);
  const sumType = (type) =>
    sumCents(
      sums.filter((sum) => CATEGORIES_BY_TYPE[type].includes(sum.category) && !isBelowNet(sum)),
    );
  const incomeCents = sumType('income');
  const expenseCents = sumType('expense');
  return {
    incomeCents,
    expenseCents,
    netCents: incomeCents - expenseCents,
    belowNet: sums.filter(isBelowNet),
    entryCount: sums.reduce((count, { entryCount }) => count + entryCount, 0),
  };
}

function selectCategorySums(ctx, filters, entryConditions) {
  if (hasEntryLevelFilter(filters)) {
    return sql`
      select category, sum(amount_cents) as amount_cents, count(*) as entry_count
      from transactions t where owner_id = ${ctx.user.id} ${entryConditions}
      group by category order by category`;
  }
  return sql`
    select category, sum(amount_cents) as amount_cents, sum(entry_count) as entry_count
    from daily_sums t where owner_id = ${ctx.user.id} ${buildSummaryConditions(filters)}
    group by category having sum(entry_count) > 0 order by category`;
}
