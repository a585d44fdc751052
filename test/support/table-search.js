import { raw, sql } from '../../backend/db/sql.js';

/** Returns the sorted names of the tables, the job queue's included, with a row containing `text`. */
export async function findTablesContaining({ database }, text) {
  const tables = await database.all(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname in ('public', 'graphile_worker') order by tablename`);
  const matchingNames = [];
  for (const { name } of tables) {
    const rowCount = await database.run(
      sql`select from ${raw(name)} r where strpos(lower(r::text), lower(${text})) > 0`,
    );
    if (rowCount > 0) matchingNames.push(name);
  }
  return matchingNames;
}
