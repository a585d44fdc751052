import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { sql } from '../../backend/db/sql.js';
import { waitForLockWaiters, withLandlordLocked } from '../support/database-faults.js';
import { listJobs } from '../support/job-queue.js';
import { createDeployment } from '../support/production/deployment.js';
import { seedBalance, sendPayment } from '../support/production/payments.js';
import { waitUntil } from '../support/wait-until.js';

const NPM_START = ['npm', 'start', '--no-update-notifier'];

/** Starts a server whose only job is waiting for the gateway's response. */
async function startServerWithRunningJob(t, env) {
  const deployment = await createDeployment(t);
  const { database, gateway } = deployment;
  const rental = await seedBalance(deployment, 100_000);
  const server = await deployment.startServer({ ...gateway.env, ...env });
  gateway.pause();
  await sendPayment(server, rental, 100_000, 'payment');
  await waitUntil('the debit is in flight', () => gateway.debits.size === 1);
  return { database, gateway, server };
}

test('SIGTERM to `npm start` waits for requests in flight, but not for idle connections', async (t) => {
  const deployment = await createDeployment(t);
  const rental = await seedBalance(deployment, 100_000);
  const server = await deployment.startServer(deployment.gateway.env, NPM_START);
  const idleSocket = connect(new URL(server.url).port, '127.0.0.1');
  t.after(() => idleSocket.destroy());
  await once(idleSocket, 'connect');

  let responsePromise;
  await withLandlordLocked(deployment.database, rental.landlord, async () => {
    responsePromise = sendPayment(server, rental, 100_000, 'payment');
    await waitForLockWaiters(deployment.database, 1);
    server.stop('SIGTERM');
    await server.waitForLogEntry('stopping');
  });

  assert.equal((await responsePromise).status, 201);
  assert.equal(await server.exited, 0);
});

test('a running job finishes before the exit, even if the signal is repeated', async (t) => {
  const { database, gateway, server } = await startServerWithRunningJob(t);

  server.stop('SIGINT');
  await server.waitForLogEntry('stopping');
  server.stop('SIGINT');
  gateway.resume();

  assert.equal(await server.exited, 0);
  assert.match((await database.first(sql`select * from payments`)).processorRef, /^debit_/);
  assert.deepEqual(await listJobs(database), []);
});

test('a hanging job delays the exit only until SHUTDOWN_TIMEOUT_SECONDS', async (t) => {
  const { server } = await startServerWithRunningJob(t, { SHUTDOWN_TIMEOUT_SECONDS: '0.05' });

  assert.equal(await server.stop('SIGTERM'), 1);
  assert.equal(server.getLogEntries().at(-1).msg, 'shutdown timed out');
});
