import { existsSync } from 'node:fs';
import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { queueJobs } from './jobs/queue.js';
import { startWorker } from './jobs/worker.js';
import { createLog } from './log.js';
import { servicesSetUp } from './providers/calls.js';
import { loadProviders } from './providers/load.js';
import { verifySmtpLogin } from './providers/smtp.js';
import { SettingError, readSettings } from './settings.js';
import { createDrain, exitOnSignals, exitOnUncaughtErrors } from './shutdown.js';

const PORT_ERROR_CODES = ['EADDRINUSE', 'EACCES'];

/** Returns a rejection handler that rethrows its error as a problem with the setting `name`. */
const rethrowForSetting = (name) => (error) => {
  // The AggregateError of a failed dual-stack connection has a code but no message.
  throw new SettingError(name, error.message || error.code || error);
};

async function listen(server, { host, port }) {
  try {
    await server.listen({ host, port });
  } catch (error) {
    throw new SettingError(PORT_ERROR_CODES.includes(error.code) ? 'PORT' : 'HOST', error.message);
  }
}

async function createServices(settings) {
  const log = createLog(settings.logLevel);
  await verifySmtpLogin(settings, log).catch(rethrowForSetting('SMTP_URL'));
  const providers = await loadProviders(settings).catch(rethrowForSetting('PROVIDERS_MODULE'));
  await migrate(settings.databaseUrl).catch(rethrowForSetting('DATABASE_URL'));
  const clock = { now: () => new Date() };
  return { database: openDatabase(settings.databaseUrl), clock, providers, settings, log };
}

async function startServer() {
  if (existsSync('.env')) process.loadEnvFile();
  const services = await createServices(readSettings(process.env));
  const { database, providers, settings, log } = services;
  exitOnUncaughtErrors(log);

  const server = await buildApp(services);
  await server.ready();
  const drainServer = createDrain(server);
  await listen(server, settings);
  // Catches up after downtime without waiting for the next five-minute run.
  await queueJobs({ db: database }, 'runSchedule', ['startup']);
  const worker = await startWorker(services);

  exitOnSignals(services, async () => {
    await Promise.all([drainServer(), worker.stop()]);
    await database.close();
  });
  log.info({ url: server.listeningOrigin, services: servicesSetUp(providers) }, 'started');
}

try {
  await startServer();
} catch (error) {
  console.error(`Gablebook can't start. ${error.message.replace(/\s*\n\s*/g, ' ')}`);
  process.exit(1);
}
