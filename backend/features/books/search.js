import { CATEGORIES_BY_TYPE } from '@gablebook/rules/categories.js';
import { MAX_CENTS, readAmount } from '@gablebook/rules/money.js';
import { empty, join, sql } from '../../db/sql.js';
import { splitSearchTerms, toContainsPattern } from '../../db/text-search.js';

const CATEGORIES = Object.values(CATEGORIES_BY_TYPE).flat();

/**
 * Returns an `and …` condition on `transactions` aliased `t` for each term of `search`. A term
 * matches the note, category, property, unit, tenants or exact amount of an entry.
 */
export async function buildSearchConditions(ctx, search) {
  const terms = [...new Set(splitSearchTerms(search))];
  if (terms.length === 0) return empty;
  return join((await findMatchingIds(ctx, terms)).map(buildTermCondition), ' ');
}

/**
 * Returns `{term, pattern, propertyIds, leaseIds}` per term. The ids are an array literal, or null.
 * This is a separate query, because PostgreSQL uses no index for an OR that contains a subquery.
 * `offset 0` makes it compute each pattern once rather than for every row.
 */
const findMatchingIds = ({ db, user }, terms) =>
  db.all(sql`
    select term, pattern,
      (select array_agg(id)::text from properties where owner_id = ${user.id} and folded_name like pattern) as property_ids,
      (select array_agg(id)::text from leases
        where owner_id = ${user.id} and (folded_names like pattern or unit_id in (
          select id from units where owner_id = ${user.id} and folded_label = folded_term))) as lease_ids
    from (
      select term, fold_text(term) as folded_term, ${toContainsPattern(sql`term`)} as pattern
      from unnest(${terms}::text[]) as term offset 0
    ) terms`);

function buildTermCondition({ term, pattern, propertyIds, leaseIds }) {
  const categories = CATEGORIES.filter((category) =>
    category.split('_').some((word) => word.startsWith(term.toLowerCase())),
  );
  const { cents } = readAmount(term);
  return sql`and (
    ${categories.length > 0 ? sql`t.category = any(${categories}) or` : empty}
    ${propertyIds ? sql`t.property_id = any(${propertyIds}) or` : empty}
    ${leaseIds ? sql`t.lease_id = any(${leaseIds}) or` : empty}
    ${cents <= MAX_CENTS ? sql`abs(t.amount_cents) = ${cents} or` : empty}
    t.folded_note like ${pattern})`;
}
