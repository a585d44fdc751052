import { contextOf } from '../context.js';
import { openPool } from '../db/database.js';
import { JOB_PRIORITIES } from './queue.js';
import { startSupervisedRunner } from './supervised-runner.js';
import { tasks } from './tasks.js';

// Rent falls due at local midnight, so it is never more than five minutes late. One attempt is
// enough, since the next run picks up whatever this one left.
const CRONTAB = `*/5 * * * * runSchedule ?max=1&jobKey=runSchedule&priority=${JOB_PRIORITIES.runSchedule}`;

const JOBS_PER_RUNNER = 10;
// Each runner listens on one connection. Jobs mostly wait for a provider, so they share two more.
const POOL_SIZE = 4;

/** Runs queued jobs, and the schedule unless `crontab` is empty, until `stop` is called. */
export async function startWorker(services, { crontab = CRONTAB } = {}) {
  const pgPool = openPool(services.database.url, { max: POOL_SIZE });
  const startRunner = (taskList, runnerCrontab) =>
    startSupervisedRunner(
      {
        pgPool,
        taskList,
        concurrency: JOBS_PER_RUNNER,
        ...(runnerCrontab ? { crontab: runnerCrontab } : { parsedCronItems: [] }),
      },
      services.log,
    );

  // Payments have their own runner, so a hanging gateway cannot block mail, nor the reverse.
  const { sendPaymentToGateway, ...otherTasks } = createTaskList(services);
  const runners = await Promise.all([
    startRunner({ sendPaymentToGateway }),
    startRunner(otherTasks, crontab),
  ]);
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pgPool.end();
    },
  };
}

const createTaskList = (services) =>
  Object.fromEntries(
    Object.keys(tasks).map((name) => [name, ({ id }) => runTask(services, name, id)]),
  );

async function runTask(services, name, id) {
  try {
    await tasks[name](contextOf(services), id);
  } catch (error) {
    services.log.error({ err: error, task: name, id }, 'job failed');
    // The queue stores the message, and the original may quote an e-mail address.
    throw new Error(error?.code ?? error?.name);
  }
}
