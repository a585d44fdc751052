// What a developer or a test can do to a running server, that no user can.
import { setTimeout as sleep } from 'node:timers/promises';
import { contextOf } from '../backend/context.js';
import { sql } from '../backend/db/sql.js';
import { signInDevice } from '../backend/features/accounts/sessions.js';
import { userWithEmail } from '../backend/features/accounts/users.js';
import { releaseAbandonedJobs } from '../backend/jobs/queue.js';
import { runSchedule } from '../backend/workflows/scheduled-run.js';

// Longer than the provider timeout, so a job locked for this long belongs to a killed server.
const LOCK_TIMEOUT_MS = 40_000;

/** Waits until no job is running or ready to run. One held by a killed server is not waited for. */
export async function finishJobs({ database }) {
  const activeJobQuery = sql`
    select from graphile_worker.jobs
    where coalesce(
      locked_at > now() - make_interval(secs => ${LOCK_TIMEOUT_MS / 1000}),
      run_at <= now() and attempts < max_attempts)
    limit 1`;
  while (await database.run(activeJobQuery)) await sleep(5);
}

/** Also delivers the stand-ins' delayed callbacks, and waits for the work that they cause. */
export async function finishAllWork(site) {
  await finishJobs(site);
  await site.callbacks.deliver(Infinity);
  await finishJobs(site);
}

/** Moves the clock, as after downtime, and does all work that is then due. Nobody is signed out. */
export async function moveClock(site, instant) {
  const { database, clock } = site;
  await finishAllWork(site);
  await releaseAbandonedJobs(contextOf(site), { lockTimeoutMs: LOCK_TIMEOUT_MS });
  const shift = sql`make_interval(secs => ${(new Date(instant) - clock.now()) / 1000})`;
  await database.run(
    sql`update sessions set expires_at = greatest(expires_at, expires_at + ${shift})`,
  );
  await database.run(
    sql`update devices set expires_at = greatest(expires_at, expires_at + ${shift})`,
  );
  await clock.set(instant);
  await database.run(
    sql`update rate_limits set resets_at = least(resets_at, resets_at + ${shift})`,
  );
  await runSchedule(contextOf(site));
  await finishAllWork(site);
}

/** Signs in as a verified code would. Answers `{token, user, deviceCredential}`. */
export async function signInAs(site, email) {
  const ctx = contextOf(site);
  return signInDevice(ctx, await userWithEmail(ctx, email));
}

export async function outboxOf(site, to) {
  await finishJobs(site);
  return site.store.list('outbox', to ? { to } : {});
}
