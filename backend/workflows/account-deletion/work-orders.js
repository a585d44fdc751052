import { propertyToday, sql } from '../../db/sql.js';
import { getWorkOrderPath } from '../../features/notices/links.js';

/**
 * Deletes the comments, photos and entry notes that `userId` added to work orders, and the notices
 * that quote them. The orders stay, since expenses and charges reference them.
 */
export async function deleteWorkOrderContent({ db }, userId) {
  const orders = await db.all(sql`
    select distinct work_order_id as id from work_order_events where author_id = ${userId}`);
  const orderIds = orders.map(({ id }) => id);
  const ownFileIds = sql`select id from media where uploader_id = ${userId}`;
  await db.run(sql`
    with deleted_events as (
      delete from work_order_events
      where work_order_id = any(${orderIds}) and author_id = ${userId} and kind in ('comment', 'entry')
      returning id, work_order_id, kind
    ), deleted_attachments as (
      delete from attachments where holder_id in (select id from deleted_events)
    )
    update work_orders set entry_note = null
    where id = any(${orderIds})
      and (created_by = ${userId} or id in (select work_order_id from deleted_events where kind = 'entry'))`);
  await db.run(sql`
    delete from attachments where holder_id = any(${orderIds}) and media_id in (${ownFileIds})`);
  await db.run(sql`
    update work_orders
    set photo_ids = array(select photo_id from unnest(photo_ids) photo_id where photo_id not in (${ownFileIds}))
    where id = any(${orderIds}) and photo_ids <> '{}'`);
  const links = orderIds.map(getWorkOrderPath);
  await db.run(sql`delete from notices where topic = 'repairs' and link = any(${links})`);
}

export const cancelOpenWorkOrders = ({ db, now }, ownerId) =>
  db.run(sql`
    update work_orders w
    set status = 'cancelled', closed_on = ${propertyToday(now)}, updated_at = ${now},
      hold_reason = null, visit_reminder_on = null
    from properties p
    where p.id = w.property_id and w.owner_id = ${ownerId} and w.closed_on is null`);
