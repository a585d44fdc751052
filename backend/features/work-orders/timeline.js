import { randomUUID } from 'node:crypto';
import { empty, sql } from '../../db/sql.js';
import { fileUrl } from '../media/files.js';

// Any kind that is not listed here is hidden from tenants.
const SHARED_EVENT_KINDS = [
  'created',
  'comment',
  'status',
  'hold',
  'visit',
  'entry',
  'title',
  'description',
  'category',
  'confirmed',
  'transferred',
];

const presentEvent = (event) => ({
  ...event,
  private: event.isPrivate,
  photoUrls: event.photoIds.map(fileUrl),
});

/** Appends an event to the order's timeline. `author` is null for an automatic event. */
export async function recordEvent(
  ctx,
  order,
  { kind, author = ctx.user, isPrivate = false, body, photoIds = [], details = {} },
) {
  const event = await ctx.db.insert('workOrderEvents', {
    id: randomUUID(),
    workOrderId: order.id,
    kind,
    authorId: author?.id,
    authorName: author?.name,
    authorRole: author?.role,
    isPrivate: isPrivate || !SHARED_EVENT_KINDS.includes(kind),
    body,
    photoIds,
    details,
    createdAt: ctx.now,
  });
  await ctx.db.update('workOrders', order.id, { updatedAt: ctx.now });
  return presentEvent(event);
}

/** Returns the events that the signed-in user may read, oldest first. */
export async function listEvents({ db, user }, orderId) {
  const events = await db.all(sql`
    select * from work_order_events
    where work_order_id = ${orderId} ${user.role === 'landlord' ? empty : sql`and not is_private`}
    order by seq`);
  return events.map(presentEvent);
}
