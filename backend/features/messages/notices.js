import { groupBy } from '@gablebook/rules/lists.js';
import { placeName } from '@gablebook/rules/place.js';
import { subMinutes } from 'date-fns/subMinutes';
import { inTransaction } from '../../context.js';
import { matching, sql } from '../../db/sql.js';
import { getThreadPath } from '../notices/links.js';
import { notify } from '../notices/notify.js';

// The minimum interval between two notices to one recipient about one thread.
const NOTICE_INTERVAL_MINUTES = 30;
const MAX_QUOTED_MESSAGES = 5;

/**
 * Sends one notice per recipient and thread for the unread messages that no notice has covered.
 * A recipient notified within the interval is skipped until `sendDeferredMessageNotices` runs.
 */
export async function notifyUnreadMessages(ctx, { leaseId } = {}) {
  const messages = await ctx.db.all(sql`
    with claimed as (
      update message_recipients r set notified_at = ${ctx.now}
      where r.read_at is null and r.notified_at is null ${matching('r', { leaseId })}
        and exists (select from users where id = r.recipient_id)
        and not exists (
          select from message_recipients
          where recipient_id = r.recipient_id and lease_id = r.lease_id
            and notified_at > ${subMinutes(ctx.now, NOTICE_INTERVAL_MINUTES)})
      returning message_id, recipient_id)
    select claimed.recipient_id, m.lease_id, m.body, sender.name as sender_name,
      p.name as property_name, u.label as unit_label
    from claimed
    join messages m on m.id = claimed.message_id
    join users sender on sender.id = m.sender_id
    join leases l on l.id = m.lease_id
    join properties p on p.id = l.property_id
    join units u on u.id = l.unit_id
    order by m.seq`);
  const groups = groupBy(messages, (message) => `${message.recipientId} ${message.leaseId}`);
  await notify(ctx, ...Array.from(groups.values(), buildNotice));
}

/** A step of the scheduled run. */
export const sendDeferredMessageNotices = (ctx) => inTransaction(ctx, notifyUnreadMessages);

function buildNotice(messages) {
  const [first] = messages;
  const summary = messages.length === 1 ? 'New message' : `${messages.length} new messages`;
  return {
    userIds: [first.recipientId],
    topic: 'messages',
    subject: `${summary} about ${placeName(first)}`,
    text: messages.slice(-MAX_QUOTED_MESSAGES).map(quoteMessage).join('\n\n'),
    link: getThreadPath(first.leaseId),
  };
}

function quoteMessage({ senderName, body }) {
  // A tenant always has a name, which is preset from the lease.
  const name = senderName || 'Your landlord';
  return body ? `${name}: ${body}` : `${name} sent a photo.`;
}
