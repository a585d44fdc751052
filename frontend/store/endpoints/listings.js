import { defineMutation, defineQuery } from '../define-endpoint';

export const listListings = defineQuery('/listings');
export const getListing = defineQuery('/listings/:id');
export const createListing = defineMutation('POST /listings');
export const updateListing = defineMutation('PATCH /listings/:id');
export const deleteListing = defineMutation('DELETE /listings/:id');
export const publishListing = defineMutation('POST /listings/:id/publish');
export const unpublishListing = defineMutation('POST /listings/:id/unpublish');

export const getPublicListing = defineQuery('/public/listings/:slug', { cached: false });
