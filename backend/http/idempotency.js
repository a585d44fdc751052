import { subDays } from 'date-fns/subDays';
import { sql } from '../db/sql.js';
import { Refusal, refused } from './refusals.js';
import { sha256 } from './secrets.js';

// A draft persists its key, so a retry can arrive weeks after the lost response.
const RETENTION_DAYS = 30;

/**
 * Calls `handleRequest` once per Idempotency-Key, and returns `{status, body, isReplayed}`. The key
 * is inserted in the request's transaction, so a concurrent duplicate waits for its commit.
 */
export async function runIdempotently({ db, now, user }, request, handleRequest) {
  const keyHash = sha256(request.headers['idempotency-key']);
  const requestHash = sha256(`${request.url} ${JSON.stringify(request.body)}`);
  const keyCondition = sql`user_id = ${user.id} and key_hash = ${keyHash}`;
  const isNewKey = await db.run(sql`
    insert into stored_answers (user_id, key_hash, request_hash, created_at)
    values (${user.id}, ${keyHash}, ${requestHash}, ${now})
    on conflict do nothing`);

  if (!isNewKey) {
    const stored = await db.first(sql`select * from stored_answers where ${keyCondition}`);
    if (stored.requestHash === requestHash)
      return { status: stored.status, body: stored.body, isReplayed: true };
    // After a 4xx response nothing was saved, so a corrected request may proceed.
    if (stored.status < 400) {
      const { status, body } = refused(
        'already_saved',
        'This was already saved, before your last change. Check it before you send it again.',
      );
      return { status, body, isReplayed: false };
    }
  }

  const { status, body } = await db.attempt(handleRequest).catch((error) => {
    if (error instanceof Refusal && error.status < 500) return error;
    throw error;
  });
  await db.run(sql`
    update stored_answers
    set request_hash = ${requestHash}, status = ${status}, body = ${JSON.stringify(body)}
    where ${keyCondition}`);
  return { status, body, isReplayed: false };
}

export const deleteExpiredResponses = ({ db, now }) =>
  db.run(sql`delete from stored_answers where created_at < ${subDays(now, RETENTION_DAYS)}`);
