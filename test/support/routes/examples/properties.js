import { APPLICATION_INPUT, LISTING_INPUT } from '../../listings.js';
import { ALDER_COURT } from '../../rentals.js';
import { filterByEach, targetRecord } from './builders.js';

export function buildPropertyExamples(values) {
  const { propertyId, unitId, leaseId, listingId, draftListingId, applicationId } = values;
  const photoIds = [values.privatePhotoId];
  const privateLink = {
    params: { key: values.applicationKey },
    reveals: [applicationId, values.applicantEmail],
  };
  return {
    'GET /properties': filterByEach({ ownerId: values.landlordId }),
    'POST /properties': { body: ALDER_COURT },
    'GET /properties/:id': targetRecord(propertyId),
    'PATCH /properties/:id': targetRecord(propertyId, { name: 'Birch Lane' }),
    'DELETE /properties/:id': targetRecord(values.emptyPropertyId),

    'GET /units': filterByEach({ propertyId }),
    'POST /units': {
      body: { propertyId, label: '9', beds: 2, baths: 1, rentCents: 90_000, depositCents: 0 },
    },
    'GET /units/:id': targetRecord(unitId),
    'PATCH /units/:id': targetRecord(unitId, { label: '9' }),
    'DELETE /units/:id': targetRecord(values.vacantUnitId),

    'GET /listings': filterByEach({ unitId }),
    'POST /listings': { body: { ...LISTING_INPUT, unitId, photoIds } },
    'GET /listings/:id': targetRecord(listingId),
    'PATCH /listings/:id': targetRecord(listingId, { photoIds }),
    'DELETE /listings/:id': targetRecord(draftListingId),
    'POST /listings/:id/publish': targetRecord(draftListingId),
    'POST /listings/:id/unpublish': targetRecord(listingId),
    'GET /public/listings/:slug': { params: { slug: values.publicSlug } },
    'POST /public/listings/:slug/applications': {
      params: { slug: values.publicSlug },
      body: APPLICATION_INPUT,
    },

    'GET /applications': filterByEach({ listingId, unitId: values.vacantUnitId, leaseId }),
    'GET /applications/summaries': filterByEach({
      listingId,
      unitId: values.vacantUnitId,
      leaseId,
    }),
    'POST /applications': { body: { leaseId, tenantId: values.tenantId } },
    'GET /applications/:id': targetRecord(applicationId),
    'DELETE /applications/:id': targetRecord(applicationId),
    'POST /applications/:id/screening': targetRecord(applicationId),
    'POST /applications/:id/approve': targetRecord(applicationId),
    'POST /applications/:id/decline': targetRecord(applicationId),
    'GET /screening-reports': filterByEach({
      applicationId: values.screenedApplicationId,
      providerRef: 'unknown',
    }),
    'GET /screening-reports/:id': targetRecord(values.screeningReportId),
    'GET /public/applications/:key': privateLink,
    'POST /public/applications/:key/consent': { ...privateLink, body: { consent: true } },
    'DELETE /public/applications/:key': privateLink,
  };
}
