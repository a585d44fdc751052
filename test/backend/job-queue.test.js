import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnce } from 'graphile-worker';
import { openDatabase } from '../../backend/db/database.js';
import { sql } from '../../backend/db/sql.js';
import { deleteExhaustedJobs, queueJobs, releaseAbandonedJobs } from '../../backend/jobs/queue.js';
import { SILENT_LOGGER } from '../../backend/jobs/supervised-runner.js';
import { createMigratedDatabase } from '../support/databases.js';
import { listJobs } from '../support/job-queue.js';

/** Returns `{db}` for a database that no worker is connected to. */
async function createContext(t) {
  const { url, drop } = await createMigratedDatabase();
  const db = openDatabase(url);
  t.after(() => db.close().then(drop));
  return { db };
}

const runQueuedJobs = ({ db }, taskList) =>
  runOnce({
    pgPool: db.pool,
    taskList,
    logger: SILENT_LOGGER,
    noHandleSignals: true,
    preset: { worker: { completeJobBatchDelay: 0 } },
  });

test('a sign-in code is sent before notices that were queued earlier', async (t) => {
  const ctx = await createContext(t);
  await queueJobs(ctx, 'mailNotice', ['notice']);
  await queueJobs(ctx, 'mailSignInCode', ['code']);
  const executedIds = [];
  const recordId = ({ id }) => executedIds.push(id);

  await runQueuedJobs(ctx, { mailNotice: recordId, mailSignInCode: recordId });
  assert.deepEqual(executedIds, ['code', 'notice']);
});

test('a job that has just started is not released as abandoned', async (t) => {
  const ctx = await createContext(t);
  await queueJobs(ctx, 'mailNotice', ['notice']);
  let runningJob;

  await runQueuedJobs(ctx, {
    async mailNotice() {
      await releaseAbandonedJobs(ctx);
      [runningJob] = await listJobs(ctx.db);
    },
  });
  assert.ok(runningJob.lockedAt);
});

test('only exhausted jobs are deleted, and only after their retention', async (t) => {
  const ctx = await createContext(t);
  const listKeys = async () =>
    (await ctx.db.all(sql`select key from graphile_worker.jobs order by id`)).map(({ key }) => key);
  await queueJobs(ctx, 'mailNotice', ['exhausted']);
  await ctx.db.run(
    sql`select graphile_worker.permanently_fail_jobs(array_agg(id)) from graphile_worker.jobs`,
  );
  await queueJobs(ctx, 'mailNotice', ['waiting']);

  await deleteExhaustedJobs(ctx);
  assert.deepEqual(await listKeys(), ['mailNotice exhausted', 'mailNotice waiting']);
  await deleteExhaustedJobs(ctx, { retentionDays: 0 });
  assert.deepEqual(await listKeys(), ['mailNotice waiting']);
});
