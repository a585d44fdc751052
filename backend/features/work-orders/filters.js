import { join, latestToday, matching, propertyToday, sql } from '../../db/sql.js';
import { splitSearchTerms } from '../../db/text-search.js';
import { buildVisibilityCondition } from './queries.js';

// A trigram index cannot look up a shorter substring.
const MIN_SUBSTRING_LENGTH = 3;

/** Returns the SQL condition on the alias `w` for the visible orders that match the list's filters. */
export function buildFilterCondition(
  ctx,
  { search, vendorName, active, overdue, unposted, ...columns },
) {
  const isActive = sql`w.closed_on is null`;
  // Scoped to the user's own costs, so the filter reveals nothing to a tenant.
  const hasUnpostedCosts = sql`w.id in
    (select work_order_id from unposted_costs where owner_id = ${ctx.user.id})`;
  const conditions = [
    buildVisibilityCondition(ctx),
    search && buildSearchCondition(search),
    vendorName && sql`lower(w.vendor_name) = lower(${vendorName})`,
    applyFlag(active, isActive),
    applyFlag(overdue, buildOverdueCondition(ctx)),
    applyFlag(unposted, hasUnpostedCosts),
  ];
  return sql`${join(conditions.filter(Boolean), ' and ')} ${matching('w', columns)}`;
}

/** Only a target within two days of `now` depends on the time zone, so only those rows look it up. */
export const buildOverdueCondition = ({ now }) => sql`
  w.closed_on is null and w.target_on < ${latestToday(now)} and (
    w.target_on < ${latestToday(now)} - 2
    or w.target_on < (select ${propertyToday(now)} from properties p where p.id = w.property_id))`;

function applyFlag(flag, condition) {
  if (typeof flag !== 'boolean') return null;
  return flag ? condition : sql`not (${condition})`;
}

/** `#12` matches only that order number. Otherwise every term must match, in any order. */
function buildSearchCondition(search) {
  const orderNumber = /^# ?(\d{1,9})$/.exec(search)?.[1];
  if (orderNumber) return sql`w.number = ${orderNumber}`;
  const terms = splitSearchTerms(search).filter((term) => /[\p{L}\p{N}]/u.test(term));
  if (terms.length === 0) return sql`false`;
  return join(
    terms.map((term) => sql`w.search_text like ${buildTermPattern(term)}`),
    ' and ',
  );
}

/** Digits match a whole word, a short term the start of a word, and a longer term any substring. */
function buildTermPattern(term) {
  const words = sql`normalize_search_words(${term})`;
  if (/^#?\d+$/.test(term)) return sql`('% ' || ${words} || ' %')`;
  if (term.length < MIN_SUBSTRING_LENGTH) return sql`('% ' || ${words} || '%')`;
  return sql`('%' || ${words} || '%')`;
}
