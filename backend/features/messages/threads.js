import { pageOf } from '../../db/pages.js';
import { empty, propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { buildLeaseSearchCondition, isVisibleLease } from '../leases/queries.js';
import { getThreadPath } from '../notices/links.js';
import { isOwnRecipientRow, isVisibleMessage } from './access.js';

// Threads without a message have `lastSeq` 0, so they come last, the newest lease first.
const LATEST_FIRST = { keys: { lastSeq: 'bigint', seq: 'bigint' }, descending: true };

/** A tenant may not see the lease's last message, so the stored value serves only the landlord. */
const selectLastSeq = (ctx) =>
  ctx.user.role === 'landlord'
    ? sql`l.last_message_seq`
    : sql`coalesce((select m.seq from messages m where m.lease_id = l.id and ${isVisibleMessage(ctx)}
        order by m.seq desc limit 1), 0)`;

const selectThreads = (ctx) => sql`
  select l.id, l.seq, l.tenant_names,
    case when l.status = 'active' and l.start_on > ${propertyToday(ctx.now)} then 'upcoming'
      else l.status end as lease_status,
    o.name as landlord_name, p.name as property_name, u.label as unit_label,
    ${selectLastSeq(ctx)} as last_seq
  from leases l
  join users o on o.id = l.owner_id
  join properties p on p.id = l.property_id
  join units u on u.id = l.unit_id
  where ${isVisibleLease(ctx)}`;

/** Lists the threads that have a message, then those of the other sent and active leases. */
export async function listThreads(ctx, { search, ...pageOptions }) {
  const query = sql`
    ${selectThreads(ctx)} and (${selectLastSeq(ctx)} > 0 or l.status in ('sent', 'active'))
    ${buildLeaseSearchCondition(ctx, search)}`;
  const page = await pageOf(ctx.db, query, LATEST_FIRST, pageOptions);
  return { ...page, items: await addActivity(ctx, page.items) };
}

export async function getThread(ctx, leaseId) {
  const row = await ctx.db.first(sql`${selectThreads(ctx)} and l.id = ${leaseId}`);
  const [thread] = await addActivity(ctx, [found(row, 'lease')]);
  return thread;
}

/** Adds `lastMessage`, `unreadCount` and `unjoinedNames` in one query, after the page is cut. */
async function addActivity(ctx, threads) {
  const activity = await ctx.db.all(sql`
    select
      (select json_build_object('senderId', sender_id, 'body', left(body, 200), 'sentAt', sent_at)
        from messages where lease_id = thread.lease_id and seq = thread.last_seq) as last_message,
      (select count(*) from message_recipients r
        where r.lease_id = thread.lease_id and r.read_at is null and ${isOwnRecipientRow(ctx)}) as unread_count,
      array(select name from lease_tenants
        where lease_id = thread.lease_id and user_id is null order by position) as unjoined_names
    from unnest(${threads.map(({ id }) => id)}::uuid[], ${threads.map(({ lastSeq }) => lastSeq)}::bigint[])
      with ordinality as thread (lease_id, last_seq, position)
    order by thread.position`);
  return activity.map(({ lastMessage, ...counts }, index) => ({
    ...threads[index],
    ...counts,
    lastMessage: lastMessage && {
      ...lastMessage,
      sentAt: new Date(lastMessage.sentAt).toISOString(),
    },
  }));
}

export const countUnreadMessages = (ctx) =>
  ctx.db.first(sql`
    select count(*) as unread_messages, count(distinct r.lease_id) as unread_threads
    from message_recipients r join leases l on l.id = r.lease_id
    where r.read_at is null and ${isOwnRecipientRow(ctx)} and ${isVisibleLease(ctx)}`);

/** Marks the thread as read by the user, up to the message `throughId` or else entirely. */
export async function markThreadRead(ctx, leaseId, { throughId }) {
  const { db, now, user } = ctx;
  // Replacing a lease_tenants id with the user id lets the read mark show the reader's name.
  await db.run(sql`
    update message_recipients r set read_at = ${now}, recipient_id = ${user.id}
    from messages m
    where m.id = r.message_id and r.lease_id = ${leaseId} and r.read_at is null
      and ${isOwnRecipientRow(ctx)}
      ${throughId ? sql`and m.seq <= (select seq from messages where id = ${throughId} and lease_id = ${leaseId})` : empty}`);
  await db.run(sql`
    update notices set read_at = ${now}
    where user_id = ${user.id} and read_at is null and link = ${getThreadPath(leaseId)}`);
  return getThread(ctx, leaseId);
}
