import { sql } from '../../db/sql.js';
import { invalid, refused } from '../../http/refusals.js';
import { attachFiles } from '../media/attachments.js';
import { listSignerAudienceIds } from './documents.js';

/** Records the user's signature, and returns whether it was the last one needed. */
export async function addSignature(ctx, document, { typedName, imageId, consent, ip }) {
  const { db, now, user } = ctx;
  const signer = document.signers.find(({ userId }) => userId === user.id);
  if (signer?.signedAt) throw refused('already_signed', 'You have already signed this document.');
  if (document.status !== 'sent')
    throw refused('not_open_for_signing', 'This document is not open for signing.');

  const audienceIds = await listSignerAudienceIds(ctx, document.id);
  await attachFiles(ctx, {
    holderId: signer.id,
    fileIds: [imageId],
    audienceIds,
    field: 'imageId',
    imagesOnly: true,
  });
  const { contentSha256 } = document;
  await db.insert('signatures', {
    signerId: signer.id,
    typedName,
    imageId,
    consent,
    contentSha256,
    ip,
    signedAt: now,
  });

  const isLast = document.signers.every((other) => other === signer || other.signedAt);
  if (isLast) await db.update('documents', document.id, { status: 'signed', signedAt: now });
  return isLast;
}

export function checkPaperSigningDate(signedOn, today) {
  if (signedOn > today)
    throw invalid({ signedOn: "The day it was signed can't be in the future." });
}

/** Gives every party a signature record that says that they signed on paper. */
export async function addPaperSignatures({ db, now }, documentId, signedOn) {
  await db.run(sql`
    insert into signatures (signer_id, typed_name, consent, paper_signed_on, content_sha256, signed_at)
    select s.id, s.name, false, ${signedOn}, d.content_sha256, ${now}
    from signers s join documents d on d.id = s.document_id
    where d.id = ${documentId}`);
  await db.update('documents', documentId, { status: 'signed', signedAt: now });
}
