import { randomUUID } from 'node:crypto';
import { deriveTitle, getDefaultTargetDate } from '@gablebook/rules/work-orders/order.js';
import { lockLandlord } from '../../db/locks.js';
import { matching, propertyToday, sql } from '../../db/sql.js';
import { found, invalid, refused, wrongRole } from '../../http/refusals.js';
import { isVisibleLease } from '../leases/queries.js';
import { getProperty } from '../properties/properties.js';
import { getUnit } from '../properties/units.js';
import { notifyOtherParty } from './notices.js';
import { getOrderDetail } from './queries.js';
import { attachPhotos, checkLeaseOfUnit } from './sharing.js';
import { recordEvent } from './timeline.js';

export async function createOrder(ctx, input) {
  if (!ctx.user.role) throw wrongRole('landlord or a tenant');
  const lockLocation = ctx.user.role === 'landlord' ? lockLandlordLocation : lockTenantLocation;
  const { today, ...location } = await lockLocation(ctx, input);
  const order = await ctx.db.insert('workOrders', {
    ...input,
    ...location,
    id: randomUUID(),
    number: sql`(select coalesce(max(number), 0) + 1 from work_orders where owner_id = ${location.ownerId})`,
    title: input.title ?? deriveTitle(input.description),
    status: 'open',
    targetOn: getDefaultTargetDate({ createdOn: today, priority: input.priority }),
    createdBy: ctx.user.id,
    creatorRole: ctx.user.role,
    createdOn: today,
    createdAt: ctx.now,
    updatedAt: ctx.now,
  });
  await attachPhotos(ctx, order, { holderId: order.id, photoIds: order.photoIds });
  const event = await recordEvent(ctx, order, {
    kind: 'created',
    details: { photoCount: order.photoIds.length },
  });
  const detail = await getOrderDetail(ctx, order.id);
  await notifyOtherParty(ctx, { ...detail, ownerId: order.ownerId }, [event]);
  return detail;
}

/** Takes the landlord's lock, and returns `{ownerId, propertyId, unitId, leaseId, today}`. */
async function lockLandlordLocation(ctx, { propertyId, unitId, leaseId }) {
  const ownerId = ctx.user.id;
  await lockLandlord(ctx.db, ownerId);
  if (leaseId) await checkLeaseOfUnit(ctx, { leaseId, unitId });
  if (!unitId) return { ownerId, propertyId, today: (await getProperty(ctx, propertyId)).today };
  const unit = await getUnit(ctx, unitId);
  if (propertyId && propertyId !== unit.propertyId)
    throw invalid({ unitId: 'Choose a unit of this property.' });
  return { ownerId, propertyId: unit.propertyId, unitId, leaseId, today: unit.today };
}

/** Like `lockLandlordLocation`, for the tenant's current lease of the unit, or else their next one. */
async function lockTenantLocation(ctx, { unitId, leaseId }) {
  if (!unitId) throw invalid({ unitId: 'Choose your unit.' });
  const isOwnLease = sql`${isVisibleLease(ctx)} ${matching('l', { unitId, id: leaseId })}`;
  const anyLease = await ctx.db.first(
    sql`select owner_id from leases l where ${isOwnLease} limit 1`,
  );
  await lockLandlord(ctx.db, found(anyLease, 'unit').ownerId);
  const location = await ctx.db.first(sql`
    select l.owner_id, l.property_id, l.unit_id, l.id as lease_id, ${propertyToday(ctx.now)} as today
    from leases l join properties p on p.id = l.property_id
    where ${isOwnLease} and l.status = 'active' and l.last_day >= ${propertyToday(ctx.now)}
    order by l.start_on limit 1`);
  if (!location)
    throw refused('lease_not_active', 'You can report a problem only while your lease is active.');
  return location;
}
