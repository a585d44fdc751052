import { getDocument } from '../../features/documents/queries.js';
import { addSignature } from '../../features/documents/signatures.js';
import { notify } from '../../features/notices/notify.js';
import { activateLease } from '../tenancy/activation.js';
import { lockDocument } from './locks.js';

/** Signs a document. The last signature on a sent lease makes it active. */
export async function signDocument(ctx, id, signature) {
  const { document, lease } = await lockDocument(ctx, id);
  const isLast = await addSignature(ctx, document, signature);
  if (isLast) await applySignedDocument(ctx, document, lease);

  const signed = await getDocument(ctx, id);
  await tellOtherParties(ctx, signed, signature.typedName);
  return signed.signatures.find(({ userId }) => userId === ctx.user.id);
}

/** A fully signed lease document activates a sent lease, or replaces the voided one of a signed lease. */
export async function applySignedDocument(ctx, { id, isLease }, lease) {
  if (!isLease) return;
  if (lease.status === 'sent') await activateLease(ctx, lease);
  else await ctx.db.update('leases', lease.id, { documentId: id });
}

/** Everyone hears when it is complete. Until then, only the landlord follows each signature. */
function tellOtherParties(ctx, document, signerName) {
  const waiting = document.signers.filter(({ signedAt }) => !signedAt).map(({ name }) => name);
  const userIds =
    waiting.length > 0 ? [document.ownerId] : document.signers.map(({ userId }) => userId);
  return notify(ctx, {
    userIds: userIds.filter((userId) => userId !== ctx.user.id),
    topic: 'leases',
    subject: `${waiting.length > 0 ? signerName : 'Everyone has'} signed: ${document.title}`,
    text:
      waiting.length > 0
        ? `Still to sign: ${waiting.join(', ')}.`
        : 'The signed copy is on file for each party.',
    link: `/documents/${document.id}`,
  });
}
