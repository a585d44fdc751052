import { defineMutation, definePagedQuery, defineQuery } from '../define-endpoint';

// Birth dates and screening results must never be persisted on the device, so only summaries are cached.
export const listApplicationSummaries = definePagedQuery('/applications/summaries');
export const getApplication = defineQuery('/applications/:id', { cached: false });
export const requestTenantConsent = defineMutation('POST /applications');
export const requestScreening = defineMutation('POST /applications/:id/screening');
export const approveApplication = defineMutation('POST /applications/:id/approve');
export const declineApplication = defineMutation('POST /applications/:id/decline');
export const deleteApplication = defineMutation('DELETE /applications/:id');

export const submitApplication = defineMutation('POST /public/listings/:slug/applications');
export const getPublicApplication = defineQuery('/public/applications/:key', { cached: false });
export const giveConsent = defineMutation('POST /public/applications/:key/consent');
export const deletePublicApplication = defineMutation('DELETE /public/applications/:key');
