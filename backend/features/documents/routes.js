import { DOCUMENT_STATUSES } from '@gablebook/rules/inputs/documents.js';
import { id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut } from '../../http/shapes.js';
import { getDocument, listDocuments } from './queries.js';
import { documentOut } from './shapes.js';

export const documentRoutes = [
  route('GET /documents', {
    summary: 'List the documents that the user is a party to',
    query: listQuery({ leaseId: id(), status: oneOf(DOCUMENT_STATUSES) }),
    answer: pageOut(documentOut),
    run: (ctx, { query }) => listDocuments(ctx, query),
  }),
  route('GET /documents/:id', {
    summary: 'Read a document with its signatures',
    answer: documentOut,
    run: (ctx, { params }) => getDocument(ctx, params.id),
  }),
];
