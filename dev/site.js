import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { buildApp } from '../backend/app.js';
import { openDatabase } from '../backend/db/database.js';
import { startWorker } from '../backend/jobs/worker.js';
import { createDevelopmentLog } from './log.js';
import { developmentRoutes } from './routes/index.js';
import { createCallbackSender } from './stand-ins/callbacks.js';
import { movableClock } from './stand-ins/clock.js';
import { createFakeProviders } from './stand-ins/providers.js';
import { openStore } from './stand-ins/store.js';

const TICK_MS = 200;

/**
 * The real server and its jobs on a migrated database, with the stand-ins handed in.
 * `providers` and `settings` replace single ones, and `worker` goes to `startWorker`.
 */
export async function startDevServer({
  databaseUrl,
  log = createDevelopmentLog('warn'),
  onMail,
  ...options
}) {
  const database = openDatabase(databaseUrl);
  const store = await openStore(database);
  const settings = { publicUrl: 'http://localhost', ...options.settings };
  const callbacks = createCallbackSender({ store, inject: (request) => server.inject(request) });
  const providers = {
    ...createFakeProviders({ store, callbacks, settings, onMail }),
    ...options.providers,
  };
  const services = { database, clock: await movableClock(store), providers, settings, log };

  const server = await buildApp(services);
  const site = { ...services, server, store, callbacks };
  server.addHook('onRequest', services.clock.sync);
  await server.register(developmentRoutes, { site });
  const worker = await startWorker(services, options.worker);
  const stopTicking = keepTicking(site);

  return {
    ...site,
    async listen({ host = '127.0.0.1', port = 0 } = {}) {
      await server.listen({ host, port });
      settings.publicUrl =
        options.settings?.publicUrl ?? `http://localhost:${server.server.address().port}`;
      settings.phoneUrl = `http://${addressOnNetwork()}:${server.server.address().port}`;
      return settings.publicUrl;
    },
    async close() {
      await stopTicking();
      server.server.closeAllConnections();
      await Promise.all([server.close(), worker.stop()]);
      await database.close();
    },
  };
}

function keepTicking({ clock, callbacks, log }) {
  const stop = new AbortController();
  const nextTick = () => pause(TICK_MS, true, { signal: stop.signal }).catch(() => false);
  const ticking = (async () => {
    while (await nextTick()) {
      await Promise.all([clock.sync(), callbacks.deliver(Date.now())]).catch((err) =>
        log.warn({ err }),
      );
    }
  })();
  return () => {
    stop.abort();
    return ticking;
  };
}

const addressOnNetwork = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
