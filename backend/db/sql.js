import sql, { empty, join, raw } from 'sql-template-tag';

export { sql, empty, join, raw };

export const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** A table or column, named as in JavaScript. Names come from our code, never from a request. */
export const identifier = (name) => raw(`"${snakeCase(name)}"`);

/** `and alias.field = value` for each filter that was given. */
export function matching(alias, filters) {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([field, value]) => sql`and ${raw(alias)}.${identifier(field)} = ${value}`);
  return conditions.length > 0 ? join(conditions, ' ') : empty;
}

/** Today's date at the property aliased `p`, by the handed-in clock. */
export const propertyToday = (now) => sql`(${now}::timestamptz at time zone p.time_zone)::date`;

/** No zone is a full day ahead of UTC, so this bound lets an index narrow a search by local date. */
export const latestToday = (now) => sql`((${now}::timestamptz at time zone 'UTC')::date + 1)`;

const statementNames = new Map();

/**
 * Returns `query` as a named statement, which each connection parses and plans only once. The
 * cached plan assumes an average landlord, so use it only where every table is read by a fixed
 * index. A join that the planner may reorder can become quadratic for a large landlord.
 */
export function prepareStatement({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}
