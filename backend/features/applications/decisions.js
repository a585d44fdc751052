import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { queueApplicantMail } from './notifications.js';
import { getApplication } from './queries.js';

export function assertUndecided({ decidedAt, status }) {
  if (decidedAt) throw refused('already_decided', `This application is already ${status}.`);
}

export function assertUnitExists({ isUnitArchived }) {
  if (isUnitArchived)
    throw refused(
      'unit_deleted',
      'This unit was deleted, so the application can only be declined.',
    );
}

/** Records the final `status`, `approved` or `declined`, and mails it. A repeat is a no-op. */
export async function decideApplication(ctx, id, status) {
  const application = await getApplication(ctx, id, { forUpdate: true });
  if (application.status === status) return application;
  assertUndecided(application);
  if (status === 'approved') assertUnitExists(application);
  if (!application.dob)
    throw refused('details_required', `${application.fullName} has not answered yet.`);
  await ctx.db.update('applications', id, { status, decidedAt: ctx.now });
  if (status === 'declined') await discardPendingReport(ctx, id);
  await queueApplicantMail(ctx, id, status);
  return getApplication(ctx, id);
}

/** A landlord has no use for a declined applicant's report, so it is neither ordered nor stored. */
const discardPendingReport = ({ db }, applicationId) =>
  db.run(
    sql`delete from screening_reports where application_id = ${applicationId} and status = 'pending'`,
  );
