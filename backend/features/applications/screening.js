import { inTransaction } from '../../context.js';
import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { queueJobs } from '../../jobs/queue.js';
import { callProvider } from '../../providers/calls.js';
import { requireScreeningProvider } from '../../providers/screening-provider.js';
import { assertUndecided, assertUnitExists } from './decisions.js';
import { notifyLandlord, queueApplicantMail } from './notifications.js';
import { findApplicationById, getApplication } from './queries.js';

/** Creates a pending report and queues the provider call. Without consent it asks for consent. */
export async function requestScreening(ctx, id) {
  const application = await getApplication(ctx, id, { forUpdate: true });
  requireScreeningProvider(ctx);
  assertUndecided(application);
  assertUnitExists(application);
  if (!application.consentAt) {
    await queueApplicantMail(ctx, id, 'consentRequest');
    throw refused(
      'consent_required',
      `${application.fullName} has not consented to screening. We have e-mailed them to ask.`,
    ).keepingWrites();
  }
  if (application.screening?.status === 'pending')
    throw refused('screening_pending', 'The screening is already under way.');
  if (application.screening?.status === 'complete')
    throw refused('already_screened', 'The screening report is already here.');

  const report = await ctx.db.insert('screeningReports', {
    applicationId: id,
    status: 'pending',
    createdAt: ctx.now,
  });
  await ctx.db.update('applications', id, { status: 'screening' });
  await queueJobs(ctx, 'sendScreeningRequest', [report.id]);
  return getApplication(ctx, id);
}

/** Returns the application of `reportId` while that report is pending, and otherwise null. */
async function findApplicationAwaitingReport(ctx, reportId, options) {
  const report = await ctx.db.first(
    sql`select application_id from screening_reports where id = ${reportId}`,
  );
  const application = report && (await findApplicationById(ctx, report.applicationId, options));
  const latestReport = application?.screening;
  return latestReport?.id === reportId && latestReport.status === 'pending' ? application : null;
}

/** After an error the outcome is unknown, so the job is retried with the same `reportId`. */
export async function sendScreeningRequest(ctx, reportId) {
  const application = await findApplicationAwaitingReport(ctx, reportId);
  if (!application || application.screening.providerRef) return;
  const { id, consentAt, fullName, applicantEmail, dob, priorAddress } = application;
  const applicant = { fullName, email: applicantEmail, dob, priorAddress };
  const { providerRef, status } = await callProvider(ctx, () =>
    requireScreeningProvider(ctx).request(id, { reportId, consentAt, applicant }),
  );
  if (status === 'failed')
    await inTransaction(ctx, (tx) => applyScreeningEvent(tx, { reportId, providerRef, status }));
  else await ctx.db.update('screeningReports', reportId, { providerRef });
}

/** Stores a `screeningEvent`. The first result of a report is final, so a repeat is a no-op. */
export async function applyScreeningEvent(ctx, { reportId, ...result }) {
  const application = await findApplicationAwaitingReport(ctx, reportId, { forUpdate: true });
  if (!application) return;
  await ctx.db.update('screeningReports', reportId, { ...result, completedAt: ctx.now });
  const { fullName } = application;
  const notice =
    result.status === 'complete'
      ? { subject: 'Screening report ready', text: `The report on ${fullName} has arrived.` }
      : {
          subject: 'Screening failed',
          text: `The screening of ${fullName} could not be completed.`,
        };
  await notifyLandlord(ctx, application, notice);
}
