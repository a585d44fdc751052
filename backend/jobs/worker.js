import { Logger, run } from 'graphile-worker';
import { contextOf } from '../context.js';
import { openPool } from '../db/database.js';
import { tasks } from './tasks.js';

// Rent falls due at local midnight, so it is never more than five minutes late. One attempt is
// enough, since the next run picks up whatever this one left.
const CRONTAB = '*/5 * * * * runSchedule ?max=1&jobKey=runSchedule&priority=-1';

// Jobs mostly wait for a provider, so many can share a few connections.
const JOBS_AT_ONCE = 10;

/** Runs queued jobs, and the schedule unless `crontab` is empty, until `stop` is called. */
export async function startWorker(services, { crontab = CRONTAB } = {}) {
  const pgPool = openPool(services.database.url, { max: 3 });
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [
      name,
      (payload) => runTask(services, name, task, payload),
    ]),
  );
  const runner = await run({
    pgPool,
    taskList,
    ...(crontab ? { crontab } : { parsedCronItems: [] }),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => services.log.debug(message)),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

async function runTask(services, name, task, { id }) {
  try {
    await task(contextOf(services), id);
  } catch (error) {
    services.log.error({ err: error, task: name, id }, 'job failed');
    throw error;
  }
}
