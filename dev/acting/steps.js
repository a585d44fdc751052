// What people do in the app, step by step through the API.
import { outboxOf } from '../controls.js';
import { addPretendMethod } from '../stand-ins/gateway.js';
import { signedIn } from './client.js';
import { pdfWith, renderSignatureImage } from './files.js';

export async function joinAsLandlord(site, { name, email }) {
  const landlord = await signedIn(site, email);
  return { ...landlord, user: await landlord.patch('/me', { name, role: 'landlord' }) };
}

/** Answers the new method's reference. */
export const addMethod = async (site, person, method) =>
  (await addPretendMethod(site, { userId: person.user.id, method })).ref;

export async function inviteCodeFor(site, email) {
  const mails = await outboxOf(site, email);
  return mails.map(({ text }) => /\/invite\/(\w{8})/.exec(text)?.[1]).find(Boolean);
}

export async function acceptInvite(site, email) {
  const tenant = await signedIn(site, email);
  await tenant.post('/invites/redeem', { code: await inviteCodeFor(site, email) });
  return { ...tenant, user: await tenant.get('/me') };
}

export async function sign(person, documentId) {
  const typedName = person.user.name;
  const image = await person.upload(await renderSignatureImage(typedName));
  return person.post(`/documents/${documentId}/signatures`, {
    typedName,
    imageId: image.id,
    consent: true,
  });
}

/** Drafts and sends a lease, and has everyone sign. Answers it, active, with its signed-in tenants. */
export async function signLease(site, landlord, terms) {
  const draft = await landlord.post('/leases', terms);
  const { documentId } = await landlord.post(`/leases/${draft.id}/send`);
  const tenants = [];
  for (const { email } of terms.tenants) tenants.push(await acceptInvite(site, email));
  for (const person of [...tenants, landlord]) await sign(person, documentId);
  return { lease: await landlord.get(`/leases/${draft.id}`), tenants };
}

export async function enterPaperLease(landlord, terms) {
  const draft = await landlord.post('/leases', terms);
  const copy = await landlord.upload(
    pdfWith(['Residential lease', `Signed by ${draft.tenantNames}`]),
  );
  const signedOn = draft.startOn < draft.today ? draft.startOn : draft.today;
  return landlord.post(`/leases/${draft.id}/signed-on-paper`, { fileId: copy.id, signedOn });
}
