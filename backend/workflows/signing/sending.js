import { placeName } from '@gablebook/rules/place.js';
import { openForSigning, updateDraftDocument } from '../../features/documents/documents.js';
import { getDocument } from '../../features/documents/queries.js';
import { addPaperSignatures, checkPaperSigningDate } from '../../features/documents/signatures.js';
import { keyTermsOf } from '../../features/leases/lease-document.js';
import { landlordNameOf, partiesOf } from '../../features/leases/tenants.js';
import { notify } from '../../features/notices/notify.js';
import { refused } from '../../http/refusals.js';
import { lockDraftDocument } from './locks.js';
import { applySignedDocument } from './signing.js';

export async function sendDocument(ctx, id) {
  const { document, lease } = await lockDraftDocument(ctx, id);
  await issueDocument(ctx, document, lease);
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'leases',
    subject: `Please sign: ${document.title}`,
    text: `${landlordNameOf(lease)} sent you a document about ${placeName(lease)} to read and sign.`,
    link: `/documents/${id}`,
  });
  return getDocument(ctx, id);
}

/** Completes a draft with its signed copy. The copy is what was signed, so typed terms are dropped. */
export async function recordPaperDocument(ctx, id, { fileId, signedOn }) {
  const { document, lease } = await lockDraftDocument(ctx, id);
  checkPaperSigningDate(signedOn, lease.today);
  await issueDocument(ctx, document, lease, { fileId, terms: null });
  await addPaperSignatures(ctx, id, signedOn);
  await applySignedDocument(ctx, document, lease);
  return getDocument(ctx, id);
}

async function issueDocument(ctx, draft, lease, changes) {
  if (lease.status === 'draft')
    throw refused('not_sent', 'Send the lease first. Its other documents can follow.');
  // The lease's end date may have changed since the replacement was drafted.
  const keyTerms = draft.isLease ? keyTermsOf(lease) : [];
  const document = await updateDraftDocument(ctx, draft, { ...changes, keyTerms });
  await openForSigning(ctx, document, partiesOf(lease));
}
