import { raw, sql } from '../../backend/db/sql.js';
import { finishJobs } from '../../dev/controls.js';

/** Returns a function that empties `server`'s database and restores its settings and providers. */
export function createServerReset(server) {
  const mutableObjects = [server.settings, server.providers, ...Object.values(server.providers)];
  const restoreFunctions = mutableObjects.map(snapshotProperties);
  return async () => {
    await server.store.remove('callbacks');
    await finishJobs(server);
    for (const restoreProperties of restoreFunctions) restoreProperties();
    await deleteAllRows(server.database);
  };
}

function snapshotProperties(target) {
  const snapshot = { ...target };
  return () => {
    for (const key of Object.keys(target)) delete target[key];
    Object.assign(target, snapshot);
  };
}

/** One statement, so foreign keys are checked only at its end. On small tables it beats TRUNCATE. */
async function deleteAllRows(database) {
  await database.run(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
  // Deleting transactions fires the trigger that writes `daily_sums`, so they must go first.
  await database.run(sql`delete from transactions`);
  const { deleteClauses } = await database.first(sql`
    select string_agg(format('%I as (delete from %I.%I)', 'delete_' || tablename, schemaname, tablename), ', ') as delete_clauses
    from pg_tables where schemaname in ('public', 'dev') and tablename <> 'migrations'`);
  await database.run(sql`with ${raw(deleteClauses)} select`);
}
