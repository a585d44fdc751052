import { lockLandlord } from '../../db/locks.js';
import { getDocument } from '../../features/documents/queries.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { refused } from '../../http/refusals.js';

/** Takes the landlord's lock, and returns the `document` and its `lease` as read under it. */
export async function lockDocument(ctx, id) {
  await lockLandlord(ctx.db, (await getDocument(ctx, id)).ownerId);
  const document = await getDocument(ctx, id);
  const [lease] = await leasesWithIds(ctx, [document.leaseId]);
  return { document, lease };
}

export async function lockDraftDocument(ctx, id) {
  const { document, lease } = await lockDocument(ctx, id);
  if (document.status !== 'draft') {
    throw refused(
      'not_a_draft',
      "A document that was sent can't be changed, only voided and replaced.",
    );
  }
  return { document, lease };
}
