import { DOCUMENT_STATUSES } from '@gablebook/rules/inputs/documents.js';
import { anyLine, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut } from '../../http/shapes.js';
import { getDocument, listDocuments } from './queries.js';
import { documentOut, signatureOut } from './shapes.js';
import { getSignature, listSignatures } from './signature-queries.js';

const SIGNATURE_FILTERS = { userId: id(), typedName: anyLine() };

export const documentRoutes = [
  route('GET /documents', {
    summary: 'List the documents that the user is a party to',
    query: listQuery({
      ownerId: id(),
      leaseId: id(),
      title: anyLine(),
      status: oneOf(DOCUMENT_STATUSES),
    }),
    answer: pageOut(documentOut),
    run: (ctx, { query }) => listDocuments(ctx, query),
  }),
  route('GET /documents/:id', {
    summary: 'Read a document with its signatures',
    answer: documentOut,
    run: (ctx, { params }) => getDocument(ctx, params.id),
  }),
  route('GET /documents/:id/signatures', {
    summary: "List a document's signatures",
    query: listQuery(SIGNATURE_FILTERS),
    answer: pageOut(signatureOut),
    async run(ctx, { params, query }) {
      const document = await getDocument(ctx, params.id);
      return listSignatures(ctx, { ...query, documentId: document.id });
    },
  }),
  route('GET /signatures', {
    summary: "List the signatures on the user's documents, newest document first",
    query: listQuery({ documentId: id(), ...SIGNATURE_FILTERS }),
    answer: pageOut(signatureOut),
    run: (ctx, { query }) => listSignatures(ctx, query),
  }),
  route('GET /signatures/:id', {
    summary: 'Read a signature',
    answer: signatureOut,
    run: (ctx, { params }) => getSignature(ctx, params.id),
  }),
];
