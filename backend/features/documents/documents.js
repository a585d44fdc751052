import { sql } from '../../db/sql.js';
import { sha256 } from '../../http/secrets.js';
import { attachFiles } from '../media/attachments.js';
import { digestOfFile } from '../media/files.js';

export async function draftDocument(ctx, { keyTerms = [], ...fields }) {
  const document = await ctx.db.insert('documents', {
    ...fields,
    keyTerms: JSON.stringify(keyTerms),
    ownerId: ctx.user.id,
    status: 'draft',
    createdAt: ctx.now,
  });
  await shareFile(ctx, document, [document.ownerId]);
  return document;
}

/** Freezes a draft and names who must sign it. A party is `{partyId, userId, role, name}`. */
export async function openForSigning(ctx, document, parties) {
  const { id, title, keyTerms, terms, fileId } = document;
  const shown = { title, keyTerms, terms, fileSha256: await digestOfFile(ctx, fileId) };
  await ctx.db.update('documents', id, {
    status: 'sent',
    contentSha256: sha256(JSON.stringify(shown)),
  });
  await ctx.db.insertMany(
    'signers',
    parties.map((party, position) => ({ ...party, documentId: id, position })),
  );
  await shareFile(ctx, document, [document.ownerId, document.leaseId]);
}

const shareFile = (ctx, { id, fileId }, audienceIds) =>
  attachFiles(ctx, { holderId: id, fileIds: [fileId], audienceIds, field: 'fileId' });

/** A tenant who accepts an invite becomes the signer that was named for them. */
export const linkSigner = ({ db }, partyId, userId) =>
  db.run(sql`update signers set user_id = ${userId} where party_id = ${partyId}`);
