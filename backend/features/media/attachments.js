import { sql } from '../../db/sql.js';
import { Refusal } from '../../http/refusals.js';
import { PDF } from './prepare.js';

/**
 * Makes `fileIds` the files of a holder, such as a lease or an entry, and stamps who may read
 * them: the users and leases in `audienceIds`, or anyone if `isPublic`. A new file must be the
 * signed-in user's own upload. `field` names the input, for a refusal.
 */
export async function attachFiles(
  ctx,
  { holderId, fileIds, audienceIds, isPublic = false, field, imagesOnly = false },
) {
  const { db, now } = ctx;
  const ids = [...new Set(fileIds.filter(Boolean))];
  if (ids.length > 0) await checkFiles(ctx, ids, { holderId, field, imagesOnly });
  const dropped = await db.all(
    sql`delete from attachments where holder_id = ${holderId} returning media_id`,
  );
  await db.insertMany(
    'attachments',
    ids.map((mediaId) => ({ holderId, mediaId, audienceIds, isPublic })),
  );
  const touched = [...ids, ...dropped.map(({ mediaId }) => mediaId)];
  if (touched.length === 0) return;
  await db.run(sql`
    update media m
    set loose_since = case when not exists (select from attachments where media_id = m.id) then ${now}::timestamptz end
    where id = any(${touched})`);
}

export const detachFiles = (ctx, holderId) => attachFiles(ctx, { holderId, fileIds: [] });

/** Replaces who may read the files that are already attached to `holderIds`. */
export const replaceFileAudience = ({ db }, holderIds, audienceIds) =>
  db.run(
    sql`update attachments set audience_ids = ${audienceIds} where holder_id = any(${holderIds})`,
  );

async function checkFiles({ db, user }, ids, { holderId, field, imagesOnly }) {
  const files = await db.all(sql`
    select content_type from media m
    where id = any(${ids}) and (uploader_id = ${user?.id ?? null}
      or exists (select from attachments where holder_id = ${holderId} and media_id = m.id))
    order by id for no key update`);
  const refuse = (status, code, message) =>
    new Refusal(status, code, message, { [field]: message });
  if (files.length < ids.length)
    throw refuse(404, 'not_found', 'That file was not found. Add it again.');
  if (imagesOnly && files.some(({ contentType }) => contentType === PDF)) {
    throw refuse(415, 'wrong_type', 'This must be a picture, not a PDF.');
  }
}

/** Says which users make up an audience, such as a lease's tenants. */
export async function setAudience({ db }, audienceId, userIds) {
  await db.run(sql`delete from audience_members where audience_id = ${audienceId}`);
  await db.insertMany(
    'audienceMembers',
    userIds.map((userId) => ({ audienceId, userId })),
  );
}
