import { subDays } from 'date-fns/subDays';
import { sql } from '../db/sql.js';
import { Refusal, refused } from './refusals.js';
import { sha256 } from './secrets.js';

// A draft keeps its key, so this must outlast a phone that lost the answer and then lay in a drawer.
const KEPT_DAYS = 30;

/**
 * Runs `answer` once per key and gives every repeat the same `{status, body}`. The key is stored in
 * the transaction that does the work, so a repeat that arrives meanwhile waits for its commit.
 */
export async function answerOnce({ db, now, user }, request, answer) {
  const keyHash = sha256(request.headers['idempotency-key']);
  const requestHash = sha256(`${request.url} ${JSON.stringify(request.body)}`);
  const thisKey = sql`user_id = ${user.id} and key_hash = ${keyHash}`;
  const isFirst = await db.run(sql`
    insert into stored_answers (user_id, key_hash, request_hash, created_at)
    values (${user.id}, ${keyHash}, ${requestHash}, ${now})
    on conflict do nothing`);

  if (!isFirst) {
    const stored = await db.first(sql`select * from stored_answers where ${thisKey}`);
    if (stored.requestHash === requestHash) return stored;
    // After a refusal nothing was saved, so a corrected request may go ahead.
    if (stored.status < 400) {
      throw refused(
        'already_saved',
        'This was already saved, before your last change. Check it before you send it again.',
      );
    }
  }

  const { status, body } = await db.attempt(answer).catch((error) => {
    if (error instanceof Refusal && error.status < 500) return error;
    throw error;
  });
  await db.run(sql`
    update stored_answers
    set request_hash = ${requestHash}, status = ${status}, body = ${JSON.stringify(body)}
    where ${thisKey}`);
  return { status, body };
}

export const sweepStoredAnswers = ({ db, now }) =>
  db.run(sql`delete from stored_answers where created_at < ${subDays(now, KEPT_DAYS)}`);
