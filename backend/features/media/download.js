import { Readable } from 'node:stream';
import { sql } from '../../db/sql.js';

// PostgreSQL sends bytes as hex text, so reading a file whole takes several times its size in memory.
const CHUNK_BYTES = 256 * 1024;

/**
 * Returns `{contentType, byteCount, body}`, where `body` is a Buffer or a stream. Returns null
 * unless the file is public, the reader's own upload, or attached for them. A PDF has no thumbnail.
 */
export async function openFile({ db }, id, { readerId = null, prefersThumbnail }) {
  const file = await db.first(sql`
    select m.content_type, m.byte_count,
      (select thumbnail from media_bytes where media_id = m.id and ${prefersThumbnail}) as thumbnail
    from media m
    where m.id = ${id} and (m.uploader_id = ${readerId} or exists (
      select from attachments a
      where a.media_id = m.id and (a.is_public or ${readerId} = any(a.audience_ids) or exists (
        select from audience_members
        where audience_id = any(a.audience_ids) and user_id = ${readerId}))))`);
  if (!file) return null;
  const { contentType, byteCount, thumbnail } = file;
  if (thumbnail) return { contentType: 'image/jpeg', byteCount: thumbnail.length, body: thumbnail };
  const body = Readable.from(readChunks(db, id, byteCount), { objectMode: false });
  return { contentType, byteCount, body };
}

async function* readChunks(db, id, byteCount) {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const row = await db.first(sql`
      select substr(content, ${offset + 1}, ${CHUNK_BYTES}) as chunk
      from media_bytes where media_id = ${id}`);
    if (!row) throw new Error(`Media ${id} was deleted during its download`);
    yield row.chunk;
  }
}
