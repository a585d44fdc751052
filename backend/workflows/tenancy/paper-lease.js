import { formatDate } from '@gablebook/rules/date-text.js';
import { addPaperSignatures, checkPaperSigningDate } from '../../features/documents/signatures.js';
import { changeDraft, lockDraft } from '../../features/leases/drafts.js';
import { inviteTenant } from '../../features/leases/invites.js';
import { issueLeaseDocument } from '../../features/leases/lease-document.js';
import { getLease } from '../../features/leases/queries.js';
import { addCharge } from '../../features/ledger/charges.js';
import { attachFiles } from '../../features/media/attachments.js';
import { activateLease } from './activation.js';

/** Activates a draft that was signed on paper, with its arrears and invites, in one transaction. */
export async function enterPaperLease(ctx, id, input) {
  const { fileId, signedOn, arrearsCents, arrearsDueOn, sendInvites, ...draftChanges } = input;
  if (Object.keys(draftChanges).length > 0) await changeDraft(ctx, id, draftChanges);
  const lease = await activatePaperLease(ctx, id, { fileId, signedOn });
  if (arrearsCents > 0) await chargeArrears(ctx, lease, arrearsCents, arrearsDueOn);
  if (sendInvites) await inviteTenantsWithEmail(ctx, lease);
  return getLease(ctx, id);
}

async function activatePaperLease(ctx, id, { fileId, signedOn }) {
  const draft = await lockDraft(ctx, id);
  checkPaperSigningDate(signedOn, draft.today);
  await attachFiles(ctx, {
    holderId: id,
    fileIds: [fileId],
    audienceIds: [draft.ownerId],
    field: 'fileId',
  });
  // The paper is the whole agreement, so terms typed into the draft were never signed.
  const lease = { ...draft, fileId, terms: null };
  await ctx.db.update('leases', id, { fileId });
  await addPaperSignatures(ctx, await issueLeaseDocument(ctx, lease), signedOn);
  await activateLease(ctx, lease);
  return getLease(ctx, id);
}

const chargeArrears = (ctx, lease, amountCents, dueOn) =>
  addCharge(ctx, {
    leaseId: lease.id,
    kind: 'rent',
    amountCents,
    dueOn: dueOn ?? lease.today,
    note: `Rent unpaid as of ${formatDate(lease.today)}`,
  });

async function inviteTenantsWithEmail(ctx, lease) {
  for (const { id: partyId, email, userId } of lease.tenants) {
    if (email && !userId) await inviteTenant(ctx, { leaseId: lease.id, partyId, email });
  }
}
