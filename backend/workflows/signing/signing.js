import { formatMoney } from '@gablebook/rules/money.js';
import { getDocument } from '../../features/documents/queries.js';
import { addSignature } from '../../features/documents/signatures.js';
import { getLease } from '../../features/leases/queries.js';
import { notify } from '../../features/notices/notify.js';
import { activateLease } from '../tenancy/activation.js';
import { lockDocument } from './locks.js';

/** Signs a document. The last signature on a sent lease makes it active. */
export async function signDocument(ctx, id, signature) {
  const { document, lease } = await lockDocument(ctx, id);
  const isLast = await addSignature(ctx, document, signature);
  if (isLast) await applySignedDocument(ctx, document, lease);

  const signed = await getDocument(ctx, id);
  const notice = isLast
    ? await describeCompletion(ctx, signed)
    : describeProgress(signed, signature.typedName);
  await notify(ctx, {
    ...notice,
    userIds: notice.userIds.filter((userId) => userId !== ctx.user.id),
    topic: 'leases',
    link: `/documents/${signed.id}`,
  });
  return signed.signatures.find(({ userId }) => userId === ctx.user.id);
}

/** A fully signed lease document activates a sent lease, or replaces the voided one of a signed lease. */
export async function applySignedDocument(ctx, { id, isLease }, lease) {
  if (!isLease) return;
  if (lease.status === 'sent') await activateLease(ctx, lease);
  else await ctx.db.update('leases', lease.id, { documentId: id });
}

/** Only the landlord is notified of each signature before the last. */
function describeProgress({ ownerId, title, signers }, signerName) {
  const pendingNames = signers.filter(({ signedAt }) => !signedAt).map(({ name }) => name);
  return {
    userIds: [ownerId],
    subject: `${signerName} signed: ${title}`,
    text: `Still to sign: ${pendingNames.join(', ')}.`,
  };
}

/** A lease signed after its start has charges due at once, for which no reminder was sent. */
async function describeCompletion(ctx, { isLease, leaseId, title, signers }) {
  const dueCents = isLease ? (await getLease(ctx, leaseId)).dueCents : 0;
  const dueText = dueCents > 0 ? ` ${formatMoney(dueCents)} is now due on the lease.` : '';
  return {
    userIds: signers.map(({ userId }) => userId),
    subject: `Everyone has signed: ${title}`,
    text: `The signed copy is on file for each party.${dueText}`,
  };
}
