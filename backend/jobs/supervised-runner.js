import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/** graphile-worker's own log lines quote error messages, which may hold personal data. */
export const SILENT_LOGGER = new Logger(() => () => {});

// Without batching, the query that records a job's result is not awaited: `stop` can return before
// it runs, and its failure is an unhandled rejection. With batching, failure is `pool:fatalError`.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const startRunner = (options) =>
  run({ ...options, preset: PRESET, logger: SILENT_LOGGER, noHandleSignals: true });

/**
 * Starts a graphile-worker runner with `options`, and returns `{stop}`. A runner shuts itself down
 * if it cannot record a job's result, so it is replaced as soon as the database is reachable.
 */
export async function startSupervisedRunner(options, log) {
  const controller = new AbortController();
  const supervision = superviseRunner(await startRunner(options), options, log, controller.signal);
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}

async function superviseRunner(firstRunner, options, log, signal) {
  const stopRequest = once(signal, 'abort');
  let runner = firstRunner;
  while (runner) {
    const failure = once(runner.events, 'pool:fatalError').then(([{ error }]) =>
      log.error({ err: error }, 'job runner failed'),
    );
    await Promise.race([failure, stopRequest]);
    // After a fatal error, the promise that `stop` returns may never settle.
    await Promise.race([failure, runner.stop()]);
    runner = await restartRunner(options, log, signal);
  }
}

/** Returns a new runner, or null once `signal` is aborted. */
async function restartRunner(options, log, signal) {
  while (!signal.aborted) {
    try {
      return await startRunner(options);
    } catch (error) {
      log.warn({ err: error }, 'job runner restart failed');
      await sleep(RESTART_DELAY_MS);
    }
  }
  return null;
}
