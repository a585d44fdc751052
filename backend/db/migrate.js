import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SILENT_LOGGER } from '../jobs/supervised-runner.js';
import { openPool } from './database.js';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('migrations', import.meta.url));

/** Brings our schema and the job queue's up to date. Servers that start together take turns. */
export async function migrate(url) {
  const pool = openPool(url, { max: 2 });
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('gablebook migrations'))");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      singleTransaction: true,
      log: () => {},
    });
    await runMigrations({ pgPool: pool, logger: SILENT_LOGGER });
  } finally {
    client.release();
    await pool.end();
  }
}
