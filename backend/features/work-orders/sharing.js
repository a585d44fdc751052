// An order is shared with the tenants of its lease, and so are its photos, except private ones.
import { sql } from '../../db/sql.js';
import { invalid, refused } from '../../http/refusals.js';
import { getLease } from '../leases/queries.js';
import { attachFiles, replaceFileAudience } from '../media/attachments.js';

const getAudienceIds = ({ ownerId, leaseId }) => (leaseId ? [ownerId, leaseId] : [ownerId]);

/** `holderId` is the id of the order or of one of its comments. */
export const attachPhotos = (ctx, order, { holderId, photoIds, isPrivate }) =>
  attachFiles(ctx, {
    holderId,
    fileIds: photoIds,
    audienceIds: isPrivate ? [order.ownerId] : getAudienceIds(order),
    field: 'photoIds',
    imagesOnly: true,
  });

/** Restricts the order's shared photos to its landlord and `order.leaseId`, after that id changed. */
export async function updatePhotoAudience(ctx, order) {
  const sharedEvents = await ctx.db.all(
    sql`select id from work_order_events where work_order_id = ${order.id} and not is_private`,
  );
  const holderIds = [order, ...sharedEvents].map(({ id }) => id);
  await replaceFileAudience(ctx, holderIds, getAudienceIds(order));
}

/** Comments were written for the order's current tenants, so they turn private when it leaves their lease. */
export async function makeCommentsPrivate(ctx, order) {
  const comments = await ctx.db.all(sql`
    update work_order_events set is_private = true
    where work_order_id = ${order.id} and kind = 'comment'
    returning id`);
  await replaceFileAudience(
    ctx,
    comments.map(({ id }) => id),
    [order.ownerId],
  );
}

/** Throws unless `leaseId` is a signed lease, active or ended, of the unit `unitId`. */
export async function checkLeaseOfUnit(ctx, { leaseId, unitId }) {
  const lease = await getLease(ctx, leaseId);
  if (lease.unitId !== unitId) throw invalid({ leaseId: 'Choose a lease of this unit.' });
  if (!lease.activatedOn)
    throw refused('lease_not_active', 'Choose a lease that everyone has signed.', 'leaseId');
}

/** Moving an order that a tenant wrote on would expose their words and photos to another lease. */
export async function checkLeaseChange(ctx, order, leaseId) {
  const hasTenantEvents = await ctx.db.run(
    sql`select from work_order_events where work_order_id = ${order.id} and author_role = 'tenant' limit 1`,
  );
  if (hasTenantEvents || order.billedCents > 0) {
    throw refused(
      'lease_locked',
      'A tenant has written on this work order or been billed for it, so it stays with their lease.',
      'leaseId',
    );
  }
  if (leaseId) await checkLeaseOfUnit(ctx, { leaseId, unitId: order.unitId });
}
