import { LIMITS } from '@gablebook/rules/limits.js';
import { subDays } from 'date-fns/subDays';
import { sql } from '../../db/sql.js';
import { Refusal } from '../../http/refusals.js';
import { sha256 } from '../../http/secrets.js';

// Longer than the app trusts an upload that sits in a draft.
const LOOSE_DAYS = 7;

export const fileUrl = (id) => (id ? `/api/media/${id}` : null);

/** The same bytes from the same user are one file, so a repeated upload stores nothing more. */
export async function storeFile({ db, now, user }, { contentType, content, thumbnail }) {
  const digest = sha256(content);
  const { usedBytes, sameId } = await db.first(sql`
    select coalesce(sum(byte_count), 0) as used_bytes,
      (select id from media where uploader_id = ${user.id} and sha256 = ${digest} limit 1) as same_id
    from media where uploader_id = ${user.id}`);
  if (sameId) {
    await db.run(
      sql`update media set loose_since = ${now} where id = ${sameId} and loose_since is not null`,
    );
    return { id: sameId, url: fileUrl(sameId), contentType };
  }
  if (usedBytes + content.length > LIMITS.accountFileBytes) {
    throw new Refusal(
      413,
      'storage_full',
      `This account has used its ${LIMITS.accountFileBytes / 1024 ** 3} GB of file storage.`,
    );
  }
  const { id } = await db.insert('media', {
    uploaderId: user.id,
    contentType,
    byteCount: content.length,
    sha256: digest,
    createdAt: now,
    looseSince: now,
  });
  await db.run(sql`insert into media_bytes values (${id}, ${content}, ${thumbnail})`);
  return { id, url: fileUrl(id), contentType };
}

export const digestOfFile = async ({ db }, id) =>
  id ? (await db.first(sql`select sha256 from media where id = ${id}`)).sha256 : null;

export const sweepLooseFiles = ({ db, now }) =>
  db.run(sql`delete from media where loose_since < ${subDays(now, LOOSE_DAYS)}`);
