import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { contextOf, inTransaction } from '../../backend/context.js';
import { retireLandlordListings } from '../../backend/features/listings/listings.js';
import { renderCaptionedImage, pdfWith } from '../../dev/acting/files.js';
import { enterPaperLease } from '../../dev/acting/steps.js';
import {
  createApplication,
  createDraftListing,
  createListedUnit,
  createPublishedListing,
  submitApplication,
} from '../support/listings.js';
import { getStatusCode, uploadPhoto } from '../support/media.js';
import { RUTH, leaseOut, rentedUnit, usualTerms, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

const getPublicListing = (server, listing) =>
  server.visitor.get(`/public/listings/${listing.publicSlug}`);
const getUnitStatus = async ({ landlord, unit }) =>
  (await landlord.get(`/units/${unit.id}`)).status;

test('publishing makes the unit listed', async (t) => {
  const rental = await createListedUnit(await getTestServer(t));
  assert.equal(await getUnitStatus(rental), 'listed');
});

test('a visitor reads a published listing without its private fields', async (t) => {
  const server = await getTestServer(t);
  const { listing } = await createListedUnit(server);
  const { title, street, applicationCount, ownerId } = await getPublicListing(server, listing);
  assert.deepEqual([title, street], ['Sunny one-bedroom', '412 Alder Court']);
  assert.deepEqual([applicationCount, ownerId], [undefined, undefined]);
});

test('a draft is not public', async (t) => {
  const server = await getTestServer(t);
  const draft = await createDraftListing(await vacantUnit(server));
  assert.equal(draft.publicUrl, null);
  await assert.rejects(getPublicListing(server, draft), { status: 404 });
});

test('unpublishing takes the unit off the market', async (t) => {
  const server = await getTestServer(t);
  const rental = await createListedUnit(server);
  await rental.landlord.post(`/listings/${rental.listing.id}/unpublish`);
  await assert.rejects(getPublicListing(server, rental.listing), { status: 404 });
  await assert.rejects(submitApplication(server, rental.listing), { status: 404 });
  assert.equal(await getUnitStatus(rental), 'vacant');
});

test('publishing again restores the same link', async (t) => {
  const { landlord, listing } = await createListedUnit(await getTestServer(t));
  await landlord.post(`/listings/${listing.id}/unpublish`);
  const republished = await landlord.post(`/listings/${listing.id}/publish`);
  assert.equal(republished.publicUrl, `http://localhost/listing/${listing.publicSlug}`);
});

test('a unit has at most one published listing', async (t) => {
  const rental = await createListedUnit(await getTestServer(t));
  await assert.rejects(createPublishedListing(rental), { code: 'already_listed' });
});

test('photos are public only while the listing is published', async (t) => {
  const server = await getTestServer(t);
  const rental = await vacantUnit(server);
  const photo = await uploadPhoto(rental.landlord, 'Kitchen');
  const { id } = await createDraftListing(rental, { photoIds: [photo.id] });
  assert.equal(await getStatusCode(server.visitor, photo.url), 401);
  await rental.landlord.post(`/listings/${id}/publish`);
  assert.equal(await getStatusCode(server.visitor, photo.url), 200);
  await rental.landlord.post(`/listings/${id}/unpublish`);
  assert.equal(await getStatusCode(server.visitor, photo.url), 401);
});

test('replacing a photo of a published listing moves public access to the new photo', async (t) => {
  const server = await getTestServer(t);
  const rental = await vacantUnit(server);
  const oldPhoto = await uploadPhoto(rental.landlord, 'Kitchen');
  const newPhoto = await uploadPhoto(rental.landlord, 'Porch');
  const { id } = await createPublishedListing(rental, { photoIds: [oldPhoto.id] });
  await rental.landlord.patch(`/listings/${id}`, { photoIds: [newPhoto.id] });
  assert.equal(await getStatusCode(server.visitor, oldPhoto.url), 401);
  assert.equal(await getStatusCode(server.visitor, newPhoto.url), 200);
});

test('an update without photoIds keeps the photos', async (t) => {
  const rental = await vacantUnit(await getTestServer(t));
  const photo = await uploadPhoto(rental.landlord, 'Kitchen');
  const { id } = await createDraftListing(rental, { photoIds: [photo.id] });
  const updated = await rental.landlord.patch(`/listings/${id}`, { rentCents: 120_000 });
  assert.deepEqual([updated.rentCents, updated.photoUrls], [120_000, [photo.url]]);
});

test('a listing keeps 20 photos in their order', async (t) => {
  const rental = await vacantUnit(await getTestServer(t));
  const photos = await Promise.all(
    Array.from({ length: 20 }, async (_, index) =>
      rental.landlord.upload(await renderCaptionedImage('', `rgb(${index * 10},0,0)`)),
    ),
  );
  const listing = await createDraftListing(rental, { photoIds: photos.map(({ id }) => id) });
  assert.deepEqual(
    listing.photoUrls,
    photos.map(({ url }) => url),
  );
});

test('21 photos are rejected', async (t) => {
  const rental = await vacantUnit(await getTestServer(t));
  const photoIds = Array.from({ length: 21 }, () => randomUUID());
  await assert.rejects(createDraftListing(rental, { photoIds }), {
    fields: { photoIds: 'Add at most 20 photos.' },
  });
});

test('a PDF is rejected as a photo', async (t) => {
  const rental = await vacantUnit(await getTestServer(t));
  const pdf = await rental.landlord.upload(pdfWith(['Lease']));
  await assert.rejects(createDraftListing(rental, { photoIds: [pdf.id] }), { status: 415 });
});

test('an advertised occupied unit stays occupied', async (t) => {
  const rental = await rentedUnit(await getTestServer(t, { now: '2027-03-01' }));
  await createPublishedListing(rental);
  assert.equal(await getUnitStatus(rental), 'occupied');
});

test('activating a lease closes the listing', async (t) => {
  const server = await getTestServer(t);
  const rental = await createListedUnit(server);
  await leaseOut(server, rental);
  assert.equal((await rental.landlord.get(`/listings/${rental.listing.id}`)).status, 'closed');
  await assert.rejects(getPublicListing(server, rental.listing), { status: 404 });
});

test('entering a lease that has already ended leaves the listing published', async (t) => {
  const rental = await createListedUnit(await getTestServer(t));
  const terms = usualTerms(rental.unit, { startOn: '2026-01-01', endOn: '2026-12-31' });
  await enterPaperLease(rental.landlord, terms);
  assert.equal(await getUnitStatus(rental), 'listed');
});

test('deleting a property removes its listing and photos from public access', async (t) => {
  const server = await getTestServer(t);
  const rental = await vacantUnit(server);
  const photo = await uploadPhoto(rental.landlord, 'Kitchen');
  const listing = await createPublishedListing(rental, { photoIds: [photo.id] });
  await rental.landlord.delete(`/properties/${rental.property.id}`);
  await assert.rejects(getPublicListing(server, listing), { status: 404 });
  assert.equal(await getStatusCode(server.visitor, photo.url), 401);
});

test('the listing of an archived unit cannot be read or published', async (t) => {
  const server = await getTestServer(t);
  const { landlord, unit, listing } = await createApplication(server);
  await landlord.delete(`/units/${unit.id}`);
  await assert.rejects(getPublicListing(server, listing), { status: 404 });
  await assert.rejects(landlord.post(`/listings/${listing.id}/publish`), { status: 404 });
});

test('deleting a published listing makes the unit vacant', async (t) => {
  const rental = await createListedUnit(await getTestServer(t));
  await rental.landlord.delete(`/listings/${rental.listing.id}`);
  assert.equal(await getUnitStatus(rental), 'vacant');
});

test('a listing with applications cannot be deleted, and stays published', async (t) => {
  const { landlord, listing } = await createApplication(await getTestServer(t));
  await assert.rejects(landlord.delete(`/listings/${listing.id}`), { code: 'has_applications' });
  assert.equal((await landlord.get(`/listings/${listing.id}`)).status, 'published');
});

test('another landlord has no access to a listing', async (t) => {
  const server = await getTestServer(t);
  const { unit, listing } = await createListedUnit(server);
  const { landlord: otherLandlord } = await vacantUnit(server, { owner: RUTH });
  const path = `/listings/${listing.id}`;
  assert.deepEqual((await otherLandlord.get('/listings')).items, []);
  await assert.rejects(otherLandlord.get(path), { status: 404 });
  await assert.rejects(otherLandlord.patch(path, { title: 'Mine' }), { status: 404 });
  await assert.rejects(otherLandlord.post(`${path}/unpublish`), { status: 404 });
  await assert.rejects(otherLandlord.delete(path), { status: 404 });
  await assert.rejects(createDraftListing({ landlord: otherLandlord, unit }), { status: 404 });
});

test("retireLandlordListings closes only that landlord's listings", async (t) => {
  const server = await getTestServer(t);
  const { landlord, listing } = await createListedUnit(server);
  const otherListing = await createPublishedListing(await vacantUnit(server, { owner: RUTH }));
  await inTransaction(contextOf(server), (ctx) => retireLandlordListings(ctx, landlord.user.id));
  await assert.rejects(getPublicListing(server, listing), { status: 404 });
  assert.equal((await getPublicListing(server, otherListing)).id, otherListing.id);
});
