// Uses the pg_dump and pg_restore commands in docs/running.md.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { migrate } from '../../backend/db/migrate.js';
import { sql } from '../../backend/db/sql.js';
import { clientOf } from '../../dev/acting/client.js';
import { renderCaptionedImage, pdfWith } from '../../dev/acting/files.js';
import { createEmptyDatabase } from '../support/databases.js';
import { enableAutopay } from '../support/rent-options.js';
import { rentedUnit } from '../support/rentals.js';
import { startTestServer, getTestServer } from '../support/test-server.js';

const runCommand = promisify(execFile);

const DATE_RANGE = 'from=2027-01-01&to=2027-04-30';
const REPORT_PATHS = ['rent-roll', 'income-expense', 'delinquency'].flatMap((name) => [
  `/reports/${name}?${DATE_RANGE}`,
  `/reports/${name}.csv?${DATE_RANGE}`,
]);

/** Dumps `server`'s database, restores it into a new one, and returns a server on the copy. */
async function restoreBackup(t, server) {
  const directory = await mkdtemp(path.join(tmpdir(), 'gablebook-backup-'));
  const dumpPath = path.join(directory, 'gablebook.dump');
  const { url, drop } = await createEmptyDatabase();
  let restoredServer = null;
  t.after(async () => {
    await restoredServer?.close();
    await Promise.all([drop(), rm(directory, { recursive: true })]);
  });

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.database.url]);
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${url}`,
    dumpPath,
  ]);
  await migrate(url);
  restoredServer = await startTestServer({
    databaseUrl: url,
    now: server.clock.now().toISOString(),
  });
  return restoredServer;
}

/** Creates two months of rent, a partial payment, and two expenses with receipts. */
async function createHistory(server) {
  const rental = await rentedUnit(server, { depositCents: 100_000 });
  const { landlord, property } = rental;
  await server.travelTo('2027-04-10');
  await rental.receive(130_000);
  for (const receipt of [await renderCaptionedImage('Faucet'), pdfWith(['Invoice 17'])]) {
    await landlord.post('/transactions', {
      type: 'expense',
      category: 'repairs',
      amountCents: 15_000,
      date: '2027-03-15',
      propertyId: property.id,
      receiptId: (await landlord.upload(receipt)).id,
    });
  }
  await server.finishWork();
  return rental;
}

async function downloadBytes(server, session, url) {
  const { status, bytes } = await clientOf(server, session).send('GET', url);
  assert.equal(status, 200, url);
  return bytes;
}

test('a restored backup gives the same reports and files, byte for byte', async (t) => {
  const server = await getTestServer(t);
  const { landlord } = await createHistory(server);
  const files = await server.database.all(sql`select id from media`);
  const filePaths = files.flatMap(({ id }) => [`/media/${id}`, `/media/${id}?size=thumbnail`]);
  const restoredServer = await restoreBackup(t, server);

  assert.equal(files.length, 4);
  for (const url of [...REPORT_PATHS, '/transactions.csv', ...filePaths]) {
    const expected = await downloadBytes(server, landlord, url);
    assert.deepEqual(await downloadBytes(restoredServer, landlord, url), expected, url);
  }
});

test("a restored backup's reports follow new writes", async (t) => {
  const server = await getTestServer(t);
  const { landlord, lease } = await createHistory(server);
  const client = clientOf(await restoreBackup(t, server), landlord);
  const { balanceCents } = await client.get(`/leases/${lease.id}/ledger`);
  await client.post('/payments', {
    leaseId: lease.id,
    amountCents: balanceCents,
    method: 'offline',
  });

  const { totals } = await client.get(`/reports/income-expense?${DATE_RANGE}`);
  assert.deepEqual([totals.incomeCents, totals.expenseCents], [210_000, 30_000]);
});

test('autopay that ran after the backup runs again with the same paymentId', async (t) => {
  const server = await getTestServer(t);
  await enableAutopay(await rentedUnit(server));
  await server.finishWork();
  const restoredServer = await restoreBackup(t, server);
  await server.travelTo('2027-03-01');
  await restoredServer.travelTo('2027-03-02');

  const debits = await server.store.list('debits');
  assert.equal(debits.length, 1);
  assert.deepEqual(await restoredServer.store.list('debits'), debits);
});
