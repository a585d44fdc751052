import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { openDatabase } from '../../backend/db/database.js';
import { MIGRATIONS_FOLDER, migrate } from '../../backend/db/migrate.js';
import { sql } from '../../backend/db/sql.js';
import { createEmptyDatabase } from '../support/databases.js';

async function openEmptyDatabase(t) {
  const { url, drop } = await createEmptyDatabase();
  const database = openDatabase(url);
  t.after(() => database.close().then(drop));
  return database;
}

test('two servers that start together apply each migration once', async (t) => {
  const database = await openEmptyDatabase(t);
  await Promise.all([migrate(database.url), migrate(database.url)]);

  const appliedCount = await database.run(sql`select from migrations`);
  assert.equal(appliedCount, readdirSync(MIGRATIONS_FOLDER).length);
});

test('a transaction that ignored a failed statement is not reported as committed', async (t) => {
  const database = await openEmptyDatabase(t);
  const ignoreFailure = (transaction) => transaction.run(sql`select 1 / 0`).catch(() => {});

  await assert.rejects(database.transaction(ignoreFailure), /aborted before COMMIT/);
});
