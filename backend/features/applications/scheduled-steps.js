import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { inTransaction } from '../../context.js';
import { sql } from '../../db/sql.js';
import { queueJobs } from '../../jobs/queue.js';
import { applyScreeningEvent } from './screening.js';

// A manual search of court records can take days, so only a much longer silence is a failure.
const REPORT_TIMEOUT_DAYS = 14;

/** Fails the reports whose callback never arrived, so that the landlord can retry. */
export async function failTimedOutScreenings(ctx) {
  const reports = await ctx.db.all(sql`
    select id from screening_reports
    where status = 'pending' and created_at < ${subDays(ctx.now, REPORT_TIMEOUT_DAYS)}`);
  for (const { id } of reports)
    await inTransaction(ctx, (tx) => applyScreeningEvent(tx, { reportId: id, status: 'failed' }));
}

export async function requeueUnacknowledgedScreenings(ctx) {
  const reports = await ctx.db.all(sql`
    select id from screening_reports
    where status = 'pending' and provider_ref is null and created_at < ${subMinutes(ctx.now, 2)}`);
  const reportIds = reports.map(({ id }) => id);
  await queueJobs(ctx, 'sendScreeningRequest', reportIds);
}
