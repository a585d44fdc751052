import { documentInput } from '@gablebook/rules/inputs/documents.js';
import { sql } from '../../db/sql.js';
import { draftDocument, updateDraftDocument } from '../../features/documents/documents.js';
import { getDocument } from '../../features/documents/queries.js';
import { keyTermsOf } from '../../features/leases/lease-document.js';
import { lockLease } from '../../features/leases/queries.js';
import { detachFiles } from '../../features/media/attachments.js';
import { checked, refused } from '../../http/refusals.js';
import { lockDraftDocument } from './locks.js';

/** Creates a draft. The replacement of a lease's own document gets the lease's key terms. */
export async function createDocument(ctx, input) {
  const lease = await lockLease(ctx, input.leaseId);
  const replaced = input.replacesId && (await getDocument(ctx, input.replacesId));
  if (replaced && !(replaced.canReplace && replaced.leaseId === lease.id)) {
    throw refused(
      'not_replaceable',
      'Only a voided document of this lease can be replaced, and only once.',
    );
  }
  const isLease = Boolean(replaced?.isLease);
  const { id } = await draftDocument(ctx, {
    ...input,
    isLease,
    keyTerms: isLease ? keyTermsOf(lease) : [],
  });
  return getDocument(ctx, id);
}

export async function updateDocument(ctx, id, changes) {
  const { document } = await lockDraftDocument(ctx, id);
  checked(documentInput, { ...document, ...changes });
  await updateDraftDocument(ctx, document, changes);
  return getDocument(ctx, id);
}

export async function deleteDocument(ctx, id) {
  await lockDraftDocument(ctx, id);
  await ctx.db.run(sql`delete from documents where id = ${id}`);
  await detachFiles(ctx, id);
}
