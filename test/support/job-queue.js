// Lets tests skip the job queue's backoff and lock timeouts instead of waiting for them.
import { sql } from '../../backend/db/sql.js';
import { releaseAbandonedJobs } from '../../backend/jobs/queue.js';
import { waitUntil } from './wait-until.js';

/** Returns the jobs that are running or have attempts left. */
export const listJobs = (database) =>
  database.all(sql`
    select * from graphile_worker.jobs where attempts < max_attempts or locked_at is not null`);

/** The notification wakes the runners before their next poll. */
const skipRetryBackoff = (database) =>
  database.run(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
      pg_notify('jobs:insert', '')
    from graphile_worker.jobs where run_at > now()`);

/** Releases every job lock, as if the lock timeout had elapsed. */
export const expireJobLocks = (database) =>
  releaseAbandonedJobs({ db: database }, { lockTimeoutMs: 0 });

export const waitForEmptyQueue = (database) =>
  waitUntil('the job queue is empty', async () => {
    await skipRetryBackoff(database);
    return (await listJobs(database)).length === 0;
  });

/** Runs the failed jobs now, and clears the errors that they logged. */
export async function retryFailedJobs(server) {
  await server.finishWork();
  server.loggedErrors.length = 0;
  await skipRetryBackoff(server.database);
  await server.finishWork();
}
