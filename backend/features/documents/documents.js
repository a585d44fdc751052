import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { sha256 } from '../../http/secrets.js';
import { attachFiles, detachFiles } from '../media/attachments.js';
import { digestOfFile } from '../media/files.js';

export async function draftDocument(ctx, { keyTerms = [], ...fields }) {
  const id = randomUUID();
  // Attaching first turns an unknown `fileId` into a 404, not a foreign key violation.
  await shareFile(ctx, { id, fileId: fields.fileId }, [ctx.user.id]);
  return ctx.db.insert('documents', {
    ...fields,
    id,
    keyTerms: JSON.stringify(keyTerms),
    ownerId: ctx.user.id,
    status: 'draft',
    createdAt: ctx.now,
  });
}

/** Applies `changes` to a draft, and returns the updated document. */
export async function updateDraftDocument(ctx, draft, changes) {
  const document = { ...draft, ...changes };
  await shareFile(ctx, document, [document.ownerId]);
  await ctx.db.update('documents', draft.id, {
    ...changes,
    keyTerms: JSON.stringify(document.keyTerms),
  });
  return document;
}

/** A signed document keeps its signatures. A sent one loses those that it has so far. */
export async function markDocumentVoid(ctx, { id, status }) {
  await ctx.db.update('documents', id, { status: 'void', voidedAt: ctx.now });
  if (status === 'signed') return;
  const signatures = await ctx.db.all(sql`
    delete from signatures where signer_id in (select id from signers where document_id = ${id})
    returning signer_id`);
  for (const { signerId } of signatures) await detachFiles(ctx, signerId);
}

/** Detaches the files and signature images of the documents, aliased `d`, that match `condition`. */
export async function detachDocumentFiles(ctx, condition) {
  const holders = await ctx.db.all(sql`
    select d.id from documents d where ${condition}
    union all
    select s.id from signers s join documents d on d.id = s.document_id where ${condition}`);
  for (const { id } of holders) await detachFiles(ctx, id);
}

/** Marks a draft as sent, and stores its hash and signers. Each of `parties` is `{partyId, userId, role, name}`. */
export async function openForSigning(ctx, document, parties) {
  const { id, title, keyTerms, terms, fileId } = document;
  const content = { title, keyTerms, terms, fileSha256: await digestOfFile(ctx, fileId) };
  await ctx.db.update('documents', id, {
    status: 'sent',
    contentSha256: sha256(JSON.stringify(content)),
  });
  await ctx.db.insertMany(
    'signers',
    parties.map((party, position) => ({ ...party, documentId: id, position })),
  );
  await shareFile(ctx, document, await listSignerAudienceIds(ctx, id));
}

/** A signer who has not joined yet is covered by their party id, which becomes an audience then. */
export async function listSignerAudienceIds({ db }, documentId) {
  const signers = await db.all(
    sql`select party_id, user_id from signers where document_id = ${documentId}`,
  );
  return signers.flatMap(({ partyId, userId }) => [partyId, userId]).filter(Boolean);
}

const shareFile = (ctx, { id, fileId }, audienceIds) =>
  attachFiles(ctx, { holderId: id, fileIds: [fileId], audienceIds, field: 'fileId' });

/** A tenant who accepts an invite becomes the signer that was named for them. */
export const linkSigner = ({ db }, partyId, userId) =>
  db.run(sql`update signers set user_id = ${userId} where party_id = ${partyId}`);
