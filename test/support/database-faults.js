// Every statement here is limited to `current_database()`, the calling test's own database.
import pg from 'pg';
import { lockLandlord } from '../../backend/db/locks.js';
import { sql } from '../../backend/db/sql.js';
import { administer } from '../../dev/databases.js';
import { waitUntil } from './wait-until.js';

/** Holds the landlord's lock during `callback`, which keeps their money writes in flight. */
export const withLandlordLocked = (database, landlord, callback) =>
  database.transaction(async (transaction) => {
    await lockLandlord(transaction, landlord.user.id);
    await callback();
  });

export const waitForLockWaiters = (database, expectedCount) =>
  waitUntil(`${expectedCount} transactions wait for a lock`, async () => {
    const waiterCount = await database.run(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return waiterCount >= expectedCount;
  });

/** Terminates the connections whose `application_name` is `applicationName`, and waits for their end. */
export async function terminateConnections(database, applicationName) {
  const connections = await database.all(sql`
    select pid, pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${applicationName}`);
  const processIds = connections.map(({ pid }) => pid);
  await waitUntil('the connections have ended', async () => {
    await database.run(sql`select pg_stat_clear_snapshot()`);
    return !(await database.run(sql`select from pg_stat_activity where pid = any(${processIds})`));
  });
}

/** Terminates `applicationName`'s connections, and refuses new connections during `callback`. */
export const withDatabaseOutage = (database, applicationName, callback) =>
  // The transaction reserves a connection before new ones are refused.
  database.transaction(async (transaction) => {
    const { name } = await transaction.first(sql`select current_database() as name`);
    const allowConnections = (isAllowed) =>
      administer((admin) =>
        admin.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${isAllowed}`),
      );
    await allowConnections(false);
    await terminateConnections(transaction, applicationName);
    await callback();
    await allowConnections(true);
  });
