import { anyLine, date, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { LISTING_STATUSES, listingChange, listingInput } from '@gablebook/rules/inputs/listings.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut, queryCents } from '../../http/shapes.js';
import {
  createListing,
  deleteListing,
  publishListing,
  unpublishListing,
  updateListing,
} from './listings.js';
import { getListing, getPublishedListing, listListings } from './queries.js';
import { listingOut, publicListingOut } from './shapes.js';

export const listingRoutes = [
  route('GET /listings', {
    summary: 'List listings, newest first',
    access: 'landlord',
    query: listQuery({
      unitId: id(),
      title: anyLine(),
      rentCents: queryCents(),
      availableOn: date(),
      status: oneOf(LISTING_STATUSES),
      publicSlug: anyLine().toLowerCase(),
    }),
    answer: pageOut(listingOut),
    run: (ctx, { query }) => listListings(ctx, query),
  }),
  route('POST /listings', {
    summary: 'Create a draft listing',
    access: 'landlord',
    body: listingInput,
    status: 201,
    answer: listingOut,
    run: (ctx, { body }) => createListing(ctx, body),
  }),
  route('GET /listings/:id', {
    summary: 'Read a listing',
    access: 'landlord',
    answer: listingOut,
    run: (ctx, { params }) => getListing(ctx, params.id),
  }),
  route('PATCH /listings/:id', {
    summary: 'Update a listing',
    access: 'landlord',
    body: listingChange,
    answer: listingOut,
    run: (ctx, { params, body }) => updateListing(ctx, params.id, body),
  }),
  route('DELETE /listings/:id', {
    summary: 'Delete a listing that has no applications',
    access: 'landlord',
    run: (ctx, { params }) => deleteListing(ctx, params.id),
  }),
  route('POST /listings/:id/publish', {
    summary: 'Make a draft or closed listing and its photos public',
    access: 'landlord',
    answer: listingOut,
    run: (ctx, { params }) => publishListing(ctx, params.id),
  }),
  route('POST /listings/:id/unpublish', {
    summary: 'Return a published listing to draft',
    access: 'landlord',
    answer: listingOut,
    run: (ctx, { params }) => unpublishListing(ctx, params.id),
  }),
  route('GET /public/listings/:slug', {
    summary: 'Read a published listing',
    access: 'public',
    answer: publicListingOut,
    run: (ctx, { params }) => getPublishedListing(ctx, params.slug),
  }),
];
