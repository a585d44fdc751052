import { identifier, join, sql } from '../../../backend/db/sql.js';

/**
 * Records every row of `database`. Returns a function that lists, as text, the rows that the open
 * transaction has added or removed since. An update is one of each.
 */
export async function trackRowChanges(database) {
  // A denied request still counts against its rate limit.
  const tables = await database.all(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'rate_limits'`);
  const selects = tables.map(
    ({ name }) => sql`select ${name} || entry::text as text from ${identifier(name)} entry`,
  );
  const readRows = async () =>
    new Set((await database.all(join(selects, ' union all '))).map(({ text }) => text));
  const initialRows = await readRows();

  return async function listChangedRows() {
    const { hasWritten } = await database.first(
      sql`select pg_current_xact_id_if_assigned() is not null as has_written`,
    );
    if (!hasWritten) return [];
    const rows = await readRows();
    return [...initialRows, ...rows].filter((row) => initialRows.has(row) !== rows.has(row));
  };
}
