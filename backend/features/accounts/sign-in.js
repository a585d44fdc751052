import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { sql } from '../../db/sql.js';
import { Refusal } from '../../http/refusals.js';
import { randomCode, sha256 } from '../../http/secrets.js';
import { queueJobs } from '../../jobs/queue.js';
import { sendEmail } from '../../providers/notifier.js';
import { signInDevice } from './sessions.js';
import { userWithEmail } from './users.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const hashOfCode = (id, code) => sha256(`${id} ${code}`);

/** Does the same for every address, so it can't tell a stranger who has an account. */
export async function requestSignInCode(ctx, email) {
  const id = randomUUID();
  await ctx.db.run(sql`
    insert into sign_in_codes (id, email, expires_at)
    values (${id}, ${email}, ${addMinutes(ctx.now, CODE_MINUTES)})
    on conflict (email) do update
    set id = excluded.id, expires_at = excluded.expires_at, code_hash = null, tries = 0, used_at = null`);
  await queueJobs(ctx, 'mailSignInCode', [id]);
  return { expiresInMinutes: CODE_MINUTES };
}

/** The code is drawn here, as it is mailed, so that it is never stored readable. */
export async function mailSignInCode(ctx, id) {
  const code = randomCode('0123456789', 6);
  const request = await ctx.db.first(sql`
    update sign_in_codes set code_hash = ${hashOfCode(id, code)}
    where id = ${id} and used_at is null and expires_at > ${ctx.now}
    returning email`);
  if (!request) return;
  await sendEmail(ctx, {
    to: request.email,
    subject: 'Your Gablebook sign-in code',
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
  });
}

export async function signInWithCode(ctx, { email, code }) {
  const { db, now } = ctx;
  const sent = await db.first(sql`select * from sign_in_codes where email = ${email} for update`);
  if (!sent || new Date(sent.expiresAt) <= now) {
    throw codeRefusal('code_expired', 'That code has expired. Ask for a new one.');
  }
  if (sent.usedAt) throw codeRefusal('code_used', 'That code was already used. Ask for a new one.');
  if (sent.tries >= TRIES_PER_CODE) {
    throw codeRefusal('code_locked', 'Too many wrong tries. Ask for a new code.', 429);
  }
  if (sent.codeHash !== hashOfCode(sent.id, code)) {
    await db.update('signInCodes', sent.id, { tries: sent.tries + 1 });
    throw codeRefusal(
      'code_wrong',
      'That code is not right. Use the one in the newest e-mail.',
    ).keepingWrites();
  }
  await db.update('signInCodes', sent.id, { usedAt: now });
  return signInDevice(ctx, await userWithEmail(ctx, email));
}

const codeRefusal = (code, message, status = 400) =>
  new Refusal(status, code, message, { code: message });

export const sweepSignInCodes = ({ db, now }) =>
  db.run(sql`delete from sign_in_codes where expires_at < ${subDays(now, 1)}`);
