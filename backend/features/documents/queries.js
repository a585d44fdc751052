import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';

/** Returns the condition that the user is a party to the document aliased `d`. */
export function isVisibleDocument({ user }) {
  if (user.role === 'landlord') return sql`d.owner_id = ${user.id}`;
  return sql`d.id in (select document_id from signers where user_id = ${user.id})`;
}

const selectVisibleDocuments = ({ user }) => sql`
  select d.*, file.sha256 as file_sha256, file.content_type as file_content_type,
    replacement.id as replacement_id, (
    select coalesce(json_agg(json_build_object(
      'id', s.id, 'userId', s.user_id, 'role', s.role, 'name', s.name,
      'signatureId', g.id, 'typedName', g.typed_name, 'imageId', g.image_id, 'consent', g.consent,
      'paperSignedOn', g.paper_signed_on, 'contentSha256', g.content_sha256, 'ip', g.ip,
      'signedAt', g.signed_at) order by s.position), '[]')
    from signers s left join signatures g on g.signer_id = s.id
    where s.document_id = d.id) as signers
  from documents d
  left join media file on file.id = d.file_id
  left join documents replacement on replacement.replaces_id = d.id
    and (replacement.status <> 'draft' or replacement.owner_id = ${user.id})
  where ${isVisibleDocument({ user })}`;

function toDocumentResponse({ user }, document) {
  const signers = document.signers.map((signer) => ({
    ...signer,
    signedAt: signer.signedAt && new Date(signer.signedAt).toISOString(),
  }));
  const isUnsignedLease = document.isLease && !document.signedAt && !document.replacesId;
  return {
    ...document,
    fileUrl: fileUrl(document.fileId),
    signers,
    signatures: signers
      .filter(({ signedAt }) => signedAt)
      .map((signer) => signatureOf(document, signer)),
    isUnsignedLease,
    // A lease voided before it was signed is a draft again, and is edited and sent as a lease.
    canReplace:
      document.ownerId === user.id &&
      document.status === 'void' &&
      !document.replacementId &&
      !isUnsignedLease,
    awaitsMySignature:
      document.status === 'sent' &&
      signers.some(({ userId, signedAt }) => userId === user.id && !signedAt),
  };
}

const signatureOf = (document, signer) => ({
  ...signer,
  id: signer.signatureId,
  documentId: document.id,
  signerId: signer.id,
  imageUrl: fileUrl(signer.imageId),
  onPaper: Boolean(signer.paperSignedOn),
});

export async function getDocument(ctx, id) {
  const row = await ctx.db.first(sql`${selectVisibleDocuments(ctx)} and d.id = ${id}`);
  return toDocumentResponse(ctx, found(row, 'document'));
}

export async function listDocuments(ctx, { limit, cursor, ...filters }) {
  const query = sql`${selectVisibleDocuments(ctx)} ${matching('d', filters)}`;
  const { items, nextCursor } = await pageOf(ctx.db, query, NEWEST_FIRST, { limit, cursor });
  return { items: items.map((row) => toDocumentResponse(ctx, row)), nextCursor };
}

export const documentsToSign = ({ db, user }) =>
  db.all(sql`
    select d.id, d.title, d.lease_id
    from documents d join signers s on s.document_id = d.id and s.user_id = ${user.id}
    where d.status = 'sent' ${matching('d', { ownerId: user.role === 'landlord' ? user.id : null })}
      and not exists (select from signatures where signer_id = s.id)
    order by d.seq limit 20`);
