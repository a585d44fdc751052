import { monthsOfRange } from '@gablebook/rules/calendar.js';
import { CATEGORIES_BY_TYPE } from '@gablebook/rules/categories.js';
import { DATE_RANGE_PRESETS, getPreviousRange } from '@gablebook/rules/date-ranges.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { sumCents } from '@gablebook/rules/money.js';
import {
  NO_PROPERTY_NAME,
  getScheduleELine,
  isInNetIncome,
} from '@gablebook/rules/reports/income-expense.js';
import { sumEntries, sumUnpostedCosts } from './income-expense-queries.js';
import { loadScope, resolveFilters } from './scope.js';

const NO_PROPERTY = { id: null, name: NO_PROPERTY_NAME };

export async function getIncomeExpense(ctx, query) {
  const scope = await loadScope(ctx, query.propertyId);
  const filters = resolveFilters(scope, query);
  const range = filters.from
    ? { from: filters.from, to: filters.to }
    : DATE_RANGE_PRESETS.last6Months(filters.to);
  const previousRange = getPreviousRange(range);
  const by = query.by ?? 'month';
  const selection = { by, propertyId: filters.propertyId, range, previousRange };
  const [sums, unpostedCosts] = await Promise.all([
    sumEntries(ctx, selection),
    sumUnpostedCosts(ctx, selection),
  ]);
  return {
    ...filters,
    ...range,
    by,
    unpostedCosts,
    ...buildStatement(sums, { ...selection, properties: scope.properties }),
  };
}

/** Pivots the rows of `sumEntries` into categories, with one amount per month or property. */
export function buildStatement(sums, { by, range, previousRange, properties }) {
  const groups = by === 'property' ? listPropertyGroups(properties, sums) : listMonthGroups(range);
  const categories = buildCategories(sums, groups);
  return {
    [by === 'property' ? 'properties' : 'months']: groups.map(({ fields }, index) => ({
      ...fields,
      ...sumNetIncome(categories, (category) => category.amountsCents[index]),
    })),
    categories: categories.filter(({ entryCount }) => entryCount > 0),
    totals: sumNetIncome(categories, (category) => category.amountCents),
    previous: {
      ...previousRange,
      ...sumNetIncome(categories, (category) => category.previousCents),
    },
  };
}

const listMonthGroups = ({ from, to }) =>
  monthsOfRange(from, to).map((month) => ({ key: `${month}-01`, fields: { month } }));

/** An archived property, and "No property", are listed only if they have entries in the range. */
function listPropertyGroups(properties, sums) {
  const idsWithEntries = new Set(sums.filter((sum) => !sum.isPrevious).map((sum) => sum.groupKey));
  return [...properties, NO_PROPERTY]
    .filter(({ id, archivedOn }) => (id && !archivedOn) || idsWithEntries.has(id))
    .map(({ id, name }) => ({ key: id, fields: { propertyId: id, propertyName: name } }));
}

function buildCategories(sums, groups) {
  const sumsByCategory = groupBy(sums, (sum) => sum.category);
  const buildCategory = (type, category) => {
    const categorySums = sumsByCategory.get(category) ?? [];
    const currentSums = categorySums.filter((sum) => !sum.isPrevious);
    const centsByGroup = new Map(currentSums.map((sum) => [sum.groupKey, sum.amountCents]));
    return {
      type,
      category,
      inNetIncome: isInNetIncome(category),
      scheduleELine: getScheduleELine(category),
      amountCents: sumCents(currentSums),
      entryCount: currentSums.reduce((count, sum) => count + sum.entryCount, 0),
      previousCents: sumCents(categorySums.filter((sum) => sum.isPrevious)),
      amountsCents: groups.map(({ key }) => centsByGroup.get(key) ?? 0),
    };
  };
  return Object.entries(CATEGORIES_BY_TYPE).flatMap(([type, categories]) =>
    categories.map((category) => buildCategory(type, category)),
  );
}

function sumNetIncome(categories, getCents) {
  const cents = { income: 0, expense: 0 };
  for (const category of categories) {
    if (category.inNetIncome) cents[category.type] += getCents(category);
  }
  return {
    incomeCents: cents.income,
    expenseCents: cents.expense,
    netCents: cents.income - cents.expense,
  };
}

/** Returns the CSV's rows: one per month or property, and category. */
export const listIncomeExpenseRows = ({ months, properties, categories }) =>
  (months ?? properties).flatMap(({ month, propertyName }, index) =>
    categories.map(({ type, category, amountsCents }) => ({
      month,
      propertyName,
      type,
      category,
      amountCents: amountsCents[index],
    })),
  );
