import { randomUUID } from 'node:crypto';
import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found, refused } from '../../http/refusals.js';
import { isVisibleLease, lockLease } from '../leases/queries.js';
import { partiesOf } from '../leases/tenants.js';
import { attachFiles } from '../media/attachments.js';
import { fileUrl } from '../media/files.js';
import { isOwnRecipientRow, isVisibleMessage } from './access.js';
import { notifyUnreadMessages } from './notices.js';

const selectVisibleIds = (ctx, filters) => sql`
  select m.id, m.seq from messages m join leases l on l.id = m.lease_id
  where ${isVisibleLease(ctx)} and ${isVisibleMessage(ctx)} ${matching('m', filters)}`;

// `read_at` is the first read by the other side, so a roommate's read does not set it.
const selectMessages = (ctx, ids) => sql`
  select m.*, sender.name as sender_name, reads.*
  from messages m
  join leases l on l.id = m.lease_id
  join users sender on sender.id = m.sender_id
  cross join lateral (
    select min(r.read_at) filter (where l.owner_id in (m.sender_id, r.recipient_id)) as read_at,
      coalesce(array_agg(reader.name order by r.read_at) filter (where r.read_at is not null), '{}') as reader_names,
      count(*) filter (where r.read_at is null and ${isOwnRecipientRow(ctx)}) > 0 as is_unread
    from message_recipients r left join users reader on reader.id = r.recipient_id
    where r.message_id = m.id) as reads
  where m.id = any(${ids})
  order by m.seq desc`;

/** Returns the messages with `ids`, newest first, without an access check. */
async function loadMessages(ctx, ids) {
  const messages = await ctx.db.all(selectMessages(ctx, ids));
  return messages.map((message) => ({ ...message, photoUrl: fileUrl(message.photoId) }));
}

/** Selects the page's ids first, so that read marks are aggregated only for the rows returned. */
export async function listMessages(ctx, { limit, cursor, ...filters }) {
  const page = await pageOf(ctx.db, selectVisibleIds(ctx, filters), NEWEST_FIRST, {
    limit,
    cursor,
  });
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await loadMessages(ctx, ids) };
}

export async function getMessage(ctx, id) {
  found(await ctx.db.first(selectVisibleIds(ctx, { id })), 'message');
  const [message] = await loadMessages(ctx, [id]);
  return message;
}

export async function sendMessage(ctx, leaseId, { body, photoId }) {
  const { db, now, user } = ctx;
  // The lock makes `seq` order equal commit order, which `markThreadRead` relies on.
  const lease = await lockLease(ctx, leaseId);
  const recipientIds = await getRecipientIds(ctx, lease);
  const id = randomUUID();
  await attachFiles(ctx, {
    holderId: id,
    fileIds: [photoId],
    audienceIds: [user.id, ...recipientIds],
    field: 'photoId',
    imagesOnly: true,
  });
  await db.insert('messages', {
    id,
    leaseId,
    senderId: user.id,
    body: body ?? '',
    photoId,
    sentAt: now,
  });
  await db.insertMany(
    'messageRecipients',
    recipientIds.map((recipientId) => ({ messageId: id, recipientId, leaseId })),
  );
  await notifyUnreadMessages(ctx, { leaseId });
  return getMessage(ctx, id);
}

/** Returns the `recipient_id` of each party other than the sender and deleted accounts. */
async function getRecipientIds({ db, user }, lease) {
  if (lease.status === 'draft')
    throw refused('not_sent', 'Send the lease first. Then you can write to its tenants.');
  const partyIds = partiesOf(lease).map(({ userId, partyId }) => userId ?? partyId);
  const recipients = await db.all(sql`
    select party.id from unnest(${partyIds}::uuid[]) as party (id)
    where party.id <> ${user.id}
      and not exists (select from users where users.id = party.id and email is null)`);
  if (recipients.length === 0)
    throw refused('no_recipient', 'Everyone else on this lease has deleted their account.');
  return recipients.map(({ id }) => id);
}
