import { sql } from '../../db/sql.js';
import { getThreadPath } from '../notices/links.js';

/** Deletes the messages that `userId` sent, their photos, and the notices that quote them. */
export async function deleteUserMessages({ db }, userId) {
  await db.run(sql`delete from message_recipients where recipient_id = ${userId}`);
  const messages = await db.all(
    sql`delete from messages where sender_id = ${userId} returning id, lease_id, photo_id`,
  );
  await db.run(sql`delete from attachments where holder_id = any(${messages.map(({ id }) => id)})`);
  // The same file may also be attached to something that stays, such as a work order.
  await db.run(sql`
    delete from media m
    where id = any(${messages.map(({ photoId }) => photoId)})
      and not exists (select from attachments where media_id = m.id)`);
  const links = new Set(messages.map(({ leaseId }) => getThreadPath(leaseId)));
  await db.run(sql`delete from notices where topic = 'messages' and link = any(${[...links]})`);
}
