import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfWith } from '../../dev/acting/files.js';
import { acceptInvite } from '../../dev/acting/steps.js';
import { getStatusCode, uploadPhoto } from '../support/media.js';
import { RUTH, SAM, usualTerms, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

/** Sends Sam a lease PDF and a photo, then voids the lease and sends it to Sam and Ruth. */
async function createResentLease(t) {
  const server = await getTestServer(t);
  const { landlord, unit } = await vacantUnit(server);
  const pdf = await landlord.upload(pdfWith(['Lease for Sam']));
  const photo = await uploadPhoto(landlord, 'Pay stub');
  const draft = await landlord.post('/leases', usualTerms(unit, { fileId: pdf.id }));
  const path = `/leases/${draft.id}`;
  const { documentId } = await landlord.post(`${path}/send`);
  await landlord.post(`${path}/messages`, { photoId: photo.id });
  await landlord.post(`/documents/${documentId}/void`);
  await landlord.patch(path, { tenants: [SAM, RUTH], fileId: null });
  await landlord.post(`${path}/send`);
  return { server, fileUrls: [pdf.url, photo.url] };
}

async function listFileStatuses({ server, fileUrls }, email) {
  const tenant = await acceptInvite(server, email);
  return Promise.all(fileUrls.map((url) => getStatusCode(tenant, url)));
}

test('a tenant added after a lease was voided cannot read its earlier files', async (t) => {
  assert.deepEqual(await listFileStatuses(await createResentLease(t), RUTH.email), [404, 404]);
});

test('a tenant who stays on a voided lease can read its earlier files', async (t) => {
  assert.deepEqual(await listFileStatuses(await createResentLease(t), SAM.email), [200, 200]);
});
