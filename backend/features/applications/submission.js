// What an applicant does without an account: apply, and consent through the private link.
import { plusMonths } from '@gablebook/rules/calendar.js';
import { applicantDetailsInput } from '@gablebook/rules/inputs/applications.js';
import { matching, sql } from '../../db/sql.js';
import { checked, invalid } from '../../http/refusals.js';
import { getPublishedListing } from '../listings/queries.js';
import { assertUndecided } from './decisions.js';
import { notifyLandlord, queueApplicantMail } from './notifications.js';
import { findApplicationById, getApplicationByKey } from './queries.js';

// Below 18, so that an emancipated minor can apply. Its purpose is to catch a mistyped year.
const MIN_AGE_YEARS = 16;

function validateBirthDate(dob, today) {
  if (dob > plusMonths(today, -12 * MIN_AGE_YEARS))
    throw invalid({ dob: `Check the year. You must be at least ${MIN_AGE_YEARS} to apply.` });
}

/**
 * An identical resubmission returns the existing application. Any other creates a new one, since
 * the address is unverified: rejecting it would reveal who has applied, and updating would let
 * anyone overwrite their answers.
 */
export async function submitApplication(ctx, slug, { consent, ...answers }) {
  const listing = await getPublishedListing(ctx, slug, { forUpdate: true });
  validateBirthDate(answers.dob, listing.today);
  const duplicate = await ctx.db.first(sql`
    select id from applications a
    where listing_id = ${listing.id} and decided_at is null
      and (consent_at is not null) = ${consent} ${matching('a', answers)}`);
  if (duplicate) return findApplicationById(ctx, duplicate.id);

  const { id } = await ctx.db.insert('applications', {
    ...answers,
    ownerId: listing.ownerId,
    unitId: listing.unitId,
    listingId: listing.id,
    status: 'submitted',
    consentAt: consent ? ctx.now : null,
    createdAt: ctx.now,
  });
  const application = await findApplicationById(ctx, id);
  await queueApplicantMail(ctx, id, 'receipt');
  await notifyLandlord(ctx, application, {
    subject: 'New application',
    text: `${application.fullName} has applied.`,
  });
  return application;
}

export async function recordConsent(ctx, key, input) {
  const application = await getApplicationByKey(ctx, key, { forUpdate: true });
  if (application.consentAt) return application;
  assertUndecided(application);
  if (!application.dob) {
    const details = checked(applicantDetailsInput, { fullName: application.fullName, ...input });
    validateBirthDate(details.dob, application.today);
    await ctx.db.update('applications', application.id, details);
  }
  await ctx.db.update('applications', application.id, { consentAt: ctx.now });
  await notifyLandlord(ctx, application, {
    subject: 'Consent to screening',
    text: `${application.fullName} has consented. You can now request the screening.`,
  });
  return findApplicationById(ctx, application.id);
}
