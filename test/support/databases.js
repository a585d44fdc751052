import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_FOLDER, migrate } from '../../backend/db/migrate.js';
import { sha256 } from '../../backend/http/secrets.js';
import { administer, dropDatabase, siblingUrl } from '../../dev/databases.js';

const migrations = readdirSync(MIGRATIONS_FOLDER).map((name) =>
  readFileSync(path.join(MIGRATIONS_FOLDER, name)),
);

// Named after this checkout and its migrations, so checkouts share nothing and no template is stale.
const PREFIX = `gablebook_test_${sha256(MIGRATIONS_FOLDER).slice(0, 6)}`;
const TEMPLATE = `${PREFIX}_template_${sha256(Buffer.concat(migrations)).slice(0, 8)}`;

async function prepareTemplate(admin) {
  await admin.query('select pg_advisory_lock(hashtext($1))', [PREFIX]);
  const { rows } = await admin.query(
    'select datname from pg_database where starts_with(datname, $1)',
    [`${PREFIX}_template`],
  );
  if (rows.some(({ datname }) => datname === TEMPLATE)) return;
  for (const { datname } of rows) await dropDatabase(datname);
  // Built under another name, so that a failed migration leaves no template behind.
  await admin.query(`create database ${TEMPLATE}_new`);
  await migrate(siblingUrl(`${TEMPLATE}_new`));
  await admin.query(`alter database ${TEMPLATE}_new rename to ${TEMPLATE}`);
}

let templateReady;

async function createDatabase(template) {
  const name = `${PREFIX}_${randomUUID().slice(0, 8)}`;
  await administer(async (admin) => {
    await admin.query(`create database ${name} template ${template}`);
    // No test crashes PostgreSQL itself, so a commit need not wait for the disk.
    await admin.query(`alter database ${name} set synchronous_commit = off`);
  });
  return { url: siblingUrl(name), drop: () => dropDatabase(name) };
}

/** Creates a migrated database with no rows. Returns `{url, drop}`. */
export async function createMigratedDatabase() {
  await (templateReady ??= administer(prepareTemplate));
  return createDatabase(TEMPLATE);
}

/** Creates a database with no tables. Returns `{url, drop}`. */
export const createEmptyDatabase = () => createDatabase('template0');
