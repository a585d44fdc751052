import { sql } from '../db/sql.js';

/**
 * Queues `task` once for each id, in the caller's transaction, so that work is queued if and only
 * if its cause is committed. A payload is just the id: the task reads the rest when it runs.
 */
export async function queueJobs({ db }, task, ids) {
  if (ids.length === 0) return;
  await db.run(sql`
    select graphile_worker.add_job(${task}, json_build_object('id', id), job_key => ${task} || ' ' || id)
    from unnest(${ids}::text[]) as id`);
}

/**
 * A killed worker's jobs would stay locked for four hours. Every job but the scheduled run ends
 * within a provider's timeout, so a worker that has held one for minutes is gone.
 */
export const releaseAbandonedJobs = ({ db }) =>
  db.run(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '3 minutes' and task_identifier <> 'runSchedule'
    having count(*) > 0`);
