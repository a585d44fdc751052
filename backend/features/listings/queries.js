import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { empty, matching, propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';

const selectListings = ({ now }) => sql`
  select l.*, u.label as unit_label, u.beds, u.baths, u.deposit_cents,
    p.name as property_name, p.street, p.city, p.state, p.zip, ${propertyToday(now)} as today,
    o.name as landlord_name,
    (select count(*) from applications where listing_id = l.id) as application_count
  from listings l
  join units u on u.id = l.unit_id and u.archived_on is null
  join properties p on p.id = u.property_id
  join users o on o.id = l.owner_id`;

const selectOwnListings = (ctx) => sql`${selectListings(ctx)} where l.owner_id = ${ctx.user.id}`;

const addUrls = ({ settings }, listing) => ({
  ...listing,
  photoUrls: listing.photoIds.map(fileUrl),
  publicUrl:
    listing.status === 'published' ? `${settings.publicUrl}/listing/${listing.publicSlug}` : null,
});

export async function getListing(ctx, id) {
  const listing = await ctx.db.first(sql`${selectOwnListings(ctx)} and l.id = ${id}`);
  return addUrls(ctx, found(listing, 'listing'));
}

export async function listListings(ctx, { limit, cursor, ...filters }) {
  const query = sql`${selectOwnListings(ctx)} ${matching('l', filters)}`;
  const { items, nextCursor } = await pageOf(ctx.db, query, NEWEST_FIRST, { limit, cursor });
  return { items: items.map((listing) => addUrls(ctx, listing)), nextCursor };
}

/** With `forUpdate` the row is locked, so the listing stays published until the commit. */
export async function getPublishedListing(ctx, slug, { forUpdate = false } = {}) {
  const listing = await ctx.db.first(sql`
    ${selectListings(ctx)} where l.public_slug = ${slug.toLowerCase()} and l.status = 'published'
    ${forUpdate ? sql`for no key update of l` : empty}`);
  return addUrls(ctx, found(listing, 'listing'));
}
