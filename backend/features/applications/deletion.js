import { placeName } from '@gablebook/rules/place.js';
import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { getApplicationPath } from '../notices/links.js';
import { notify } from '../notices/notify.js';
import { getApplication, getApplicationByKey } from './queries.js';

/**
 * Reports, keys and queued mails cascade. The landlord's notices and stored idempotent responses
 * hold copies of the applicant's data, so they are deleted too.
 */
async function deleteApplicationsWhere({ db }, condition) {
  const deletedRows = await db.all(
    sql`delete from applications where ${condition} returning id, owner_id`,
  );
  const ids = deletedRows.map(({ id }) => id);
  const ownerIds = [...new Set(deletedRows.map(({ ownerId }) => ownerId))];
  await db.run(sql`
    delete from notices where user_id = any(${ownerIds}) and link = any(${ids.map(getApplicationPath)})`);
  await db.run(sql`
    delete from stored_answers where user_id = any(${ownerIds}) and body ->> 'id' = any(${ids})`);
}

export async function deleteApplicationAsApplicant(ctx, key) {
  const application = await getApplicationByKey(ctx, key, { forUpdate: true });
  await deleteApplicationsWhere(ctx, sql`id = ${application.id}`);
  if (application.status === 'declined') return;
  await notify(ctx, {
    userIds: [application.ownerId],
    topic: 'applications',
    subject: `Application withdrawn: ${placeName(application)}`,
    text: `${application.listingId ? 'An applicant' : 'A tenant'} had their application and any screening results deleted.`,
    link: '/applications',
  });
}

/** A screened application must be decided, so that deleting it cannot skip the adverse-action notice. */
export async function deleteApplicationAsLandlord(ctx, id) {
  const { screening } = await getApplication(ctx, id, { forUpdate: true });
  if (screening && screening.status !== 'failed')
    throw refused(
      'already_screened',
      'A screened application stays on file until the applicant has it deleted.',
    );
  await deleteApplicationsWhere(ctx, sql`id = ${id}`);
}

/**
 * For account deletion: deletes the applications that `user` made, or received as a landlord.
 * Applications to listings are matched by address, so pass `user` with `email` still set.
 */
export const deleteUserApplications = (ctx, user) =>
  deleteApplicationsWhere(
    ctx,
    sql`owner_id = ${user.id} or tenant_id = ${user.id} or applicant_email = ${user.email}`,
  );
