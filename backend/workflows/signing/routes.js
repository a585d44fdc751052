import {
  documentChanges,
  documentInput,
  paperCopyInput,
  signatureInput,
} from '@gablebook/rules/inputs/documents.js';
import { documentOut, signatureOut } from '../../features/documents/shapes.js';
import { route } from '../../http/routes.js';
import { createDocument, deleteDocument, updateDocument } from './drafts.js';
import { recordPaperDocument, sendDocument } from './sending.js';
import { signDocument } from './signing.js';
import { voidDocument } from './voiding.js';

export const signingRoutes = [
  route('POST /documents', {
    summary: 'Draft a document on a lease, or the replacement of a voided one',
    access: 'landlord',
    body: documentInput,
    status: 201,
    answer: documentOut,
    run: (ctx, { body }) => createDocument(ctx, body),
  }),
  route('PATCH /documents/:id', {
    summary: 'Change a draft document',
    access: 'landlord',
    body: documentChanges,
    answer: documentOut,
    run: (ctx, { params, body }) => updateDocument(ctx, params.id, body),
  }),
  route('DELETE /documents/:id', {
    summary: 'Delete a draft document',
    access: 'landlord',
    run: (ctx, { params }) => deleteDocument(ctx, params.id),
  }),
  route('POST /documents/:id/send', {
    summary: "Send a draft to its lease's parties for signing",
    access: 'landlord',
    answer: documentOut,
    run: (ctx, { params }) => sendDocument(ctx, params.id),
  }),
  route('POST /documents/:id/signed-on-paper', {
    summary: 'Complete a draft with the copy that everyone signed on paper',
    access: 'landlord',
    body: paperCopyInput,
    answer: documentOut,
    run: (ctx, { params, body }) => recordPaperDocument(ctx, params.id, body),
  }),
  route('POST /documents/:id/void', {
    summary: 'Void a sent or signed document',
    access: 'landlord',
    answer: documentOut,
    run: (ctx, { params }) => voidDocument(ctx, params.id),
  }),
  route('POST /documents/:id/signatures', {
    summary: 'Sign a document',
    body: signatureInput,
    status: 201,
    answer: signatureOut,
    run: (ctx, { params, body, ip }) => signDocument(ctx, params.id, { ...body, ip }),
  }),
];
