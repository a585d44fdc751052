import { lockLandlord } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { randomCode } from '../../http/secrets.js';
import { attachFiles } from '../media/attachments.js';
import { getUnit } from '../properties/units.js';
import { getListing } from './queries.js';

// Omits look-alike characters, because a link may be typed from a printed sign.
const SLUG_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const SLUG_LENGTH = 12;

const attachPhotos = (ctx, listing) =>
  attachFiles(ctx, {
    holderId: listing.id,
    fileIds: listing.photoIds,
    audienceIds: [listing.ownerId],
    isPublic: listing.status === 'published',
    field: 'photoIds',
    imagesOnly: true,
  });

/** Applies `changes`, and updates what derives from them: photo access and `units.is_listed`. */
async function saveListing(ctx, listing, changes) {
  await ctx.db.update('listings', listing.id, changes);
  await attachPhotos(ctx, { ...listing, ...changes });
  await ctx.db.run(sql`
    update units u
    set is_listed = exists (select from listings where unit_id = u.id and status = 'published')
    where id = ${listing.unitId}`);
}

async function lockListing(ctx, id) {
  await lockLandlord(ctx.db, ctx.user.id);
  return getListing(ctx, id);
}

export async function createListing(ctx, input) {
  await lockLandlord(ctx.db, ctx.user.id);
  await getUnit(ctx, input.unitId);
  const listing = await ctx.db.insert('listings', {
    ...input,
    ownerId: ctx.user.id,
    status: 'draft',
    publicSlug: randomCode(SLUG_ALPHABET, SLUG_LENGTH),
    createdAt: ctx.now,
  });
  await attachPhotos(ctx, listing);
  return getListing(ctx, listing.id);
}

export async function updateListing(ctx, id, changes) {
  await saveListing(ctx, await lockListing(ctx, id), changes);
  return getListing(ctx, id);
}

export async function publishListing(ctx, id) {
  const listing = await lockListing(ctx, id);
  if (listing.status === 'published') return listing;
  const unit = await getUnit(ctx, listing.unitId);
  if (unit.isListed)
    throw refused(
      'already_listed',
      'This unit already has a published listing. Unpublish it first.',
    );
  await saveListing(ctx, listing, { status: 'published' });
  return getListing(ctx, id);
}

export async function unpublishListing(ctx, id) {
  const listing = await lockListing(ctx, id);
  if (listing.status !== 'published') return listing;
  await saveListing(ctx, listing, { status: 'draft' });
  return getListing(ctx, id);
}

const retireListing = (ctx, listing) =>
  saveListing(ctx, listing, { status: 'closed', photoIds: [] });

export async function deleteListing(ctx, id) {
  // Closing waits for any application that is being submitted, so the count below is final.
  await retireListing(ctx, await lockListing(ctx, id));
  const { applicationCount } = await getListing(ctx, id);
  if (applicationCount > 0)
    throw refused('has_applications', 'People have applied to this listing. Unpublish it instead.');
  await ctx.db.run(sql`delete from listings where id = ${id}`);
}

// The caller of each function below holds the landlord's lock.

/** Closes the listings of `unitId`. They keep their photos, and can be published again. */
export async function closeUnitListings(ctx, unitId) {
  const listings = await ctx.db.all(
    sql`select * from listings where unit_id = ${unitId} and status <> 'closed'`,
  );
  for (const listing of listings) await saveListing(ctx, listing, { status: 'closed' });
}

async function retireListingsWhere(ctx, condition) {
  const listings = await ctx.db.all(sql`select * from listings where ${condition}`);
  for (const listing of listings) await retireListing(ctx, listing);
}

/** Closes the listings of `unitIds` and detaches their photos, before the units are removed. */
export const retireUnitListings = (ctx, unitIds) =>
  retireListingsWhere(ctx, sql`unit_id = any(${unitIds})`);

/** Closes all listings of `ownerId` and detaches their photos, for account deletion. */
export const retireLandlordListings = (ctx, ownerId) =>
  retireListingsWhere(ctx, sql`owner_id = ${ownerId}`);
