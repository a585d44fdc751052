import assert from 'node:assert/strict';
import { after } from 'node:test';
import { clientOf, signedIn } from '../../dev/acting/client.js';
import { finishAllWork, moveClock, outboxOf } from '../../dev/controls.js';
import { createDevelopmentLog } from '../../dev/log.js';
import { startDevServer } from '../../dev/site.js';
import { createMigratedDatabase } from './databases.js';
import { createServerReset } from './server-reset.js';

/** A date means that day's late morning, which is the same day all over the mainland. */
const instantOf = (when) => (when.length === 10 ? `${when}T16:00:00Z` : when);

const DEFAULT_NOW = '2027-02-20';

function assertNoLoggedErrors(loggedErrors) {
  for (const { err } of loggedErrors) console.error(err?.stack);
  assert.deepEqual(loggedErrors, []);
}

/**
 * The real server on a database of its own, with the stand-ins, at the time `now`. Closing it
 * fails if the server logged an error, unless the test has taken it out of `loggedErrors`.
 * With `databaseUrl` it uses that existing database, and does not drop it.
 */
export async function startTestServer({ now = DEFAULT_NOW, databaseUrl, ...options } = {}) {
  const ownDatabase = databaseUrl ? null : await createMigratedDatabase();
  const loggedErrors = [];
  const log = createDevelopmentLog('error', {
    write: (line) => loggedErrors.push(JSON.parse(line)),
  });
  const site = await startDevServer({
    databaseUrl: databaseUrl ?? ownDatabase.url,
    log,
    worker: { crontab: '' },
    ...options,
  });
  await site.clock.set(instantOf(now));
  const visitor = clientOf(site);

  return {
    ...site,
    loggedErrors,
    visitor,
    signIn: (email) => signedIn(site, email),
    travelTo: (when) => moveClock(site, instantOf(when)),
    finishWork: () => finishAllWork(site),
    mailTo: (email) => outboxOf(site, email),
    setProviders: (positions) => visitor.put('/dev/providers', positions),
    gatewayReports: (payment, status) => visitor.post(`/dev/payments/${payment.id}`, { status }),
    async close() {
      await site.close();
      await ownDatabase?.drop();
      assertNoLoggedErrors(loggedErrors);
    },
  };
}

/**
 * Starts a server for a series of tests, because starting one costs more than most tests do. Each
 * test calls `beginTest` first, and then `endTest`, which empties the database.
 */
export async function startSharedServer(options) {
  const server = await startTestServer(options);
  let resetServer = null;
  return {
    ...server,
    async beginTest({ now = DEFAULT_NOW }) {
      resetServer = createServerReset(server);
      await server.clock.set(instantOf(now));
    },
    async endTest() {
      await resetServer();
      assertNoLoggedErrors(server.loggedErrors.splice(0));
    },
  };
}

let sharedServer = null;

// Playwright imports this module too, and there a `node:test` hook would start a second runner.
const isNodeTestRunner = Boolean(process.env.NODE_TEST_CONTEXT);
if (isNodeTestRunner) after(() => sharedServer?.close());

/**
 * Returns a server with an empty database for the `node:test` test `t`. With `isolated`, or any
 * option other than `now`, it is a new server that closes when the test ends.
 */
export async function getTestServer(t, { now, isolated = false, ...options } = {}) {
  if (isolated || !isNodeTestRunner || Object.keys(options).length > 0) {
    const server = await startTestServer({ now, ...options });
    t.after(server.close);
    return server;
  }
  sharedServer ??= await startSharedServer();
  await sharedServer.beginTest({ now });
  t.after(sharedServer.endTest);
  return sharedServer;
}

/** Returns two servers that share only their database, and close when the test `t` ends. */
export async function createServerPair(t, options) {
  const firstServer = await startTestServer(options);
  const secondServer = await startTestServer({ ...options, databaseUrl: firstServer.database.url });
  t.after(() => secondServer.close().finally(firstServer.close));
  return [firstServer, secondServer];
}
