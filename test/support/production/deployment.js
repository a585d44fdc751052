import { rm } from 'node:fs/promises';
import { openDatabase } from '../../../backend/db/database.js';
import { createMigratedDatabase } from '../databases.js';
import { listJobs } from '../job-queue.js';
import { startSmtpServer } from '../smtp-server.js';
import { startTestServer } from '../test-server.js';
import { waitUntil } from '../wait-until.js';
import { startGatewayServer } from './gateway-server.js';
import { createReleaseDirectory } from './release-directory.js';
import { spawnServerProcess } from './server-process.js';

export const PUBLIC_URL = 'https://rent.example.com';
/** The `application_name` of the server processes' database connections. */
export const SERVER_APPLICATION_NAME = 'gablebook under test';

const NODE_COMMAND = [process.execPath, 'backend/main.js'];

/**
 * Creates what production server processes need: a release directory, a database, an SMTP server
 * and a payment gateway, which a server uses only if it is started with `gateway.env`.
 */
export async function openDeployment() {
  // The database comes first: if it fails, no listening socket keeps the test process alive.
  const { url: databaseUrl, drop: dropDatabase } = await createMigratedDatabase();
  const directory = await createReleaseDirectory();
  const smtp = await startSmtpServer();
  const gateway = await startGatewayServer();
  const database = openDatabase(databaseUrl, { connections: 2 });
  const servers = [];
  const defaultEnv = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    PUBLIC_URL,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Gablebook <rent@example.com>',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    TRUST_PROXY: '',
    SHUTDOWN_TIMEOUT_SECONDS: '',
    PROVIDERS_MODULE: '',
  };

  function spawnServer(env, command = NODE_COMMAND) {
    const server = spawnServerProcess(command, { cwd: directory, env: { ...defaultEnv, ...env } });
    servers.push(server);
    return server;
  }

  /** Returns a server process that is listening and has finished its first scheduled run. */
  async function startServer(env, command) {
    const server = await spawnServer(env, command).waitUntilStarted();
    await waitUntil('the first scheduled run has finished', async () =>
      (await listJobs(database)).every(({ taskIdentifier }) => taskIdentifier !== 'runSchedule'),
    );
    return server;
  }

  return {
    directory,
    databaseUrl,
    database,
    smtp,
    gateway,
    spawnServer,
    startServer,
    /** Calls `callback` with a temporary in-process server that has the stand-ins. Returns its result. */
    async withLocalServer(callback) {
      const server = await startTestServer({ databaseUrl, now: new Date().toISOString() });
      try {
        const result = await callback(server);
        await server.finishWork();
        return result;
      } finally {
        await server.close();
      }
    },
    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([database.close(), smtp.close(), gateway.close()]);
      await Promise.all([dropDatabase(), rm(directory, { recursive: true })]);
    },
  };
}

/** Returns a deployment that is closed when the `node:test` test `t` ends. */
export async function createDeployment(t) {
  const deployment = await openDeployment();
  t.after(deployment.close);
  return deployment;
}
