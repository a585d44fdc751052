import { signatureInput } from '@gablebook/rules/inputs/documents.js';
import { signatureOut } from '../../features/documents/shapes.js';
import { route } from '../../http/routes.js';
import { signDocument } from './signing.js';

export const signingRoutes = [
  route('POST /documents/:id/signatures', {
    summary: 'Sign a document',
    body: signatureInput,
    status: 201,
    answer: signatureOut,
    run: (ctx, { params, body, ip }) => signDocument(ctx, params.id, { ...body, ip }),
  }),
];
