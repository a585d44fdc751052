import { setTimeout as sleep } from 'node:timers/promises';
import { WEB_BUILD_DIRECTORY } from '../../../backend/web/build-directory.js';
import { startSharedServer } from '../../support/test-server.js';

const MAX_LATENCY_MS = Number(process.env.MAX_LATENCY_MS ?? 0);
const POLL_INTERVAL_MS = 5;
// The handler of an aborted upload may wait for its body forever.
const HANDLER_TIMEOUT_MS = 5000;

/** Delays the browser's API requests at random, which reorders responses and exposes races. */
async function addRandomLatency({ url, headers }) {
  const isBrowserApiRequest = url.startsWith('/api/') && 'sec-fetch-mode' in headers;
  if (isBrowserApiRequest) await sleep(Math.random() * MAX_LATENCY_MS);
}

/** Returns a function that is true while the server runs a request handler or a query. */
function trackActivity({ server, database: { pool } }) {
  const activeRequests = new Map();
  server.addHook('preHandler', async (request) => {
    activeRequests.set(request, Date.now() + HANDLER_TIMEOUT_MS);
  });
  server.addHook('onSend', async (request) => {
    activeRequests.delete(request);
  });
  return () =>
    pool.idleCount < pool.totalCount ||
    [...activeRequests.values()].some((deadline) => deadline > Date.now());
}

/** Starts a shared server that serves the web build at `url`. */
export async function startWebServer() {
  const server = await startSharedServer({ settings: { webDirectory: WEB_BUILD_DIRECTORY } });
  if (MAX_LATENCY_MS > 0) server.server.addHook('onRequest', addRandomLatency);
  const isBusy = trackActivity(server);

  /** A request outlives the page that sent it, and must not write into the next test's database. */
  async function waitUntilIdle() {
    await sleep(MAX_LATENCY_MS);
    while (isBusy()) await sleep(POLL_INTERVAL_MS);
  }

  return { ...server, url: await server.listen(), waitUntilIdle };
}
