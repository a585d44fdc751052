import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';
import { createLog } from './log.js';
import { loadProviders } from './providers/load.js';
import { readSettings } from './settings.js';

async function start() {
  const settings = readSettings(process.env);
  const providers = await loadProviders(settings);
  await migrate(settings.databaseUrl);
  const database = openDatabase(settings.databaseUrl);
  const clock = { now: () => new Date() };
  const services = { database, clock, providers, settings, log: createLog(settings.logLevel) };

  const server = await buildApp(services);
  await server.listen({ host: settings.host, port: settings.port });
  const worker = await startWorker(services);

  async function stop() {
    await Promise.all([server.close(), worker.stop()]);
    await database.close();
  }
  process.once('SIGTERM', stop).once('SIGINT', stop);
}

try {
  await start();
} catch (error) {
  console.error(`Gablebook can't start. ${error.message}`);
  process.exit(1);
}
