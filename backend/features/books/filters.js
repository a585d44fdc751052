import { BELOW_NET_CATEGORIES, CATEGORIES_BY_TYPE } from '@gablebook/rules/categories.js';
import { NO_PROPERTY, transactionFields } from '@gablebook/rules/inputs/books.js';
import { anyLine, date, id } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { empty, matching, sql } from '../../db/sql.js';
import { queryCents, queryFlag } from '../../http/shapes.js';
import { buildSearchConditions } from './search.js';

/** The filter fields of an entry list, for `listQuery` or `filterQuery`. */
export const entryFilters = {
  type: transactionFields.shape.type,
  category: transactionFields.shape.category,
  inNetIncome: queryFlag(),
  amountCents: queryCents(),
  date: date(),
  from: date(),
  to: date(),
  ownerId: id(),
  propertyId: z.union([z.literal(NO_PROPERTY), id()], `Give a property's id, or ${NO_PROPERTY}.`),
  leaseId: id(),
  paymentId: id(),
  workOrderId: id(),
  search: anyLine(100),
};

/** Returns `and …` conditions on `t.date` and `t.category`, which `daily_sums` has too. */
export function buildSummaryConditions({ from, to, type, category, inNetIncome }) {
  const isInNetIncome = sql`(t.category <> all(${BELOW_NET_CATEGORIES}))`;
  return sql`
    ${matching('t', { category })}
    ${from ? sql`and t.date >= ${from}` : empty}
    ${to ? sql`and t.date <= ${to}` : empty}
    ${type ? sql`and t.category = any(${CATEGORIES_BY_TYPE[type]})` : empty}
    ${typeof inNetIncome === 'boolean' ? sql`and ${isInNetIncome} = ${inNetIncome}` : empty}`;
}

const EXACT_MATCH_FIELDS = [
  'ownerId',
  'leaseId',
  'paymentId',
  'workOrderId',
  'amountCents',
  'date',
];

const pickExactMatchFilters = (filters) =>
  Object.fromEntries(EXACT_MATCH_FIELDS.map((field) => [field, filters[field] ?? null]));

/** Returns true if `filters` needs a column that `daily_sums` lacks. */
export const hasEntryLevelFilter = (filters) =>
  Boolean(filters.propertyId || filters.search) ||
  Object.values(pickExactMatchFilters(filters)).some((value) => value !== null);

/** Returns the `and …` conditions of all `filters`, on `transactions` aliased `t`. */
export async function buildEntryConditions(ctx, filters) {
  const { propertyId, search } = filters;
  return sql`
    ${buildSummaryConditions(filters)}
    ${propertyId === NO_PROPERTY ? sql`and t.property_id is null` : matching('t', { propertyId })}
    ${matching('t', pickExactMatchFilters(filters))}
    ${await buildSearchConditions(ctx, search)}`;
}
