import { buildApp } from '../../../backend/app.js';
import { contextOf } from '../../../backend/context.js';
import { createQueries } from '../../../backend/db/queries.js';
import { runSchedule } from '../../../backend/workflows/scheduled-run.js';
import { clientOf } from '../../../dev/acting/client.js';

/**
 * Builds a second app on `server`'s data, with a stopped clock and a single database connection.
 * Its transactions are savepoints, so `withRollback` can undo any request, and every request of a
 * test starts from the same rows. Call `close` before closing `server`.
 */
export async function createSandbox(server) {
  const connection = await server.database.pool.connect();
  const queries = createQueries(connection);
  const withSavepoint = (callback) => queries.attempt(() => callback(queries));
  const now = server.clock.now();
  const services = {
    database: { ...queries, transaction: withSavepoint, snapshot: withSavepoint },
    clock: { now: () => now },
    providers: server.providers,
    settings: server.settings,
    log: server.log,
  };
  const app = await buildApp(services);

  return {
    database: services.database,
    /** Sends `request` with the token of `user`, which may have none. */
    send: ({ token }, request) =>
      clientOf({ server: app }, { token }).send(
        request.route.method,
        buildUrl(request),
        request.file ? buildFileForm(request.file) : request.body,
        request.headers,
      ),
    runScheduleAt: (instant) => runSchedule({ ...contextOf(services), now: instant }),
    async withRollback(callback) {
      await connection.query('begin');
      try {
        return await callback();
      } finally {
        await connection.query('rollback');
      }
    },
    async close() {
      await app.close();
      connection.release();
    },
  };
}

function buildUrl({ route, params, query = {} }) {
  const path = route.url.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(params[name].toWellFormed()),
  );
  const queryEntries = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  return `/api${path}?${new URLSearchParams(queryEntries)}`;
}

function buildFileForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'upload');
  return form;
}
