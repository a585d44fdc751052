import { sql } from '../../db/sql.js';
import { markDocumentVoid } from '../../features/documents/documents.js';
import { getDocument } from '../../features/documents/queries.js';
import { landlordNameOf } from '../../features/leases/tenants.js';
import { notify } from '../../features/notices/notify.js';
import { refused } from '../../http/refusals.js';
import { lockDocument } from './locks.js';

/** Voids a sent or signed document. Voiding the document of a sent lease makes the lease a draft. */
export async function voidDocument(ctx, id) {
  const { document, lease } = await lockDocument(ctx, id);
  if (document.status === 'void') throw refused('already_void', 'This document is already void.');
  if (document.status === 'draft')
    throw refused('not_sent', 'This draft was never sent. Delete it instead.');

  await markDocumentVoid(ctx, document);
  if (lease.status === 'sent' && lease.documentId === id) await revertLeaseToDraft(ctx, lease.id);
  const outcome = document.signedAt
    ? 'The signed copy stays on file, and your lease runs on unchanged.'
    : 'There is nothing to sign, and any signature on it was removed.';
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'leases',
    subject: `Voided: ${document.title}`,
    text: `${landlordNameOf(lease)} voided this document. ${outcome}`,
    link: `/documents/${id}`,
  });
  return getDocument(ctx, id);
}

/** A draft's tenants can change, so its open invites and other sent documents are withdrawn too. */
async function revertLeaseToDraft(ctx, leaseId) {
  const { db } = ctx;
  await db.update('leases', leaseId, { status: 'draft', documentId: null });
  await db.run(sql`delete from invites where lease_id = ${leaseId} and accepted_at is null`);
  const sentDocuments = await db.all(
    sql`select id, status from documents where lease_id = ${leaseId} and status = 'sent'`,
  );
  for (const document of sentDocuments) await markDocumentVoid(ctx, document);
}
