import { pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';
import { isVisibleDocument } from './queries.js';

const NEWEST_DOCUMENT_FIRST = { keys: { documentSeq: 'bigint', id: 'uuid' }, descending: true };

const selectSignatures = (ctx, { documentId, userId, ...filters }) => sql`
  select g.*, g.paper_signed_on is not null as on_paper, s.document_id, s.user_id,
    d.seq as document_seq
  from signatures g join signers s on s.id = g.signer_id join documents d on d.id = s.document_id
  where ${isVisibleDocument(ctx)} ${matching('s', { documentId, userId })} ${matching('g', filters)}`;

const addImageUrl = (signature) => ({ ...signature, imageUrl: fileUrl(signature.imageId) });

export async function listSignatures(ctx, { limit, cursor, ...filters }) {
  const query = selectSignatures(ctx, filters);
  const page = await pageOf(ctx.db, query, NEWEST_DOCUMENT_FIRST, { limit, cursor });
  return { ...page, items: page.items.map(addImageUrl) };
}

export const getSignature = async (ctx, id) =>
  addImageUrl(found(await ctx.db.first(selectSignatures(ctx, { id })), 'signature'));
