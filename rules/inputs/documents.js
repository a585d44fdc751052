import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { anyText, date, id, line, optional } from './fields.js';

export const DOCUMENT_STATUSES = ['draft', 'sent', 'signed', 'void'];

/** A document is written terms, an uploaded PDF, or both. */
export const documentContent = {
  terms: optional(anyText(LIMITS.termsLength)),
  fileId: optional(id()),
};

const documentFields = z.object({ title: line('Enter a title.'), ...documentContent });

export const documentChanges = documentFields.partial();

export const documentInput = documentFields
  .extend({ leaseId: id(), replacesId: optional(id()) })
  .refine(({ terms, fileId }) => terms || fileId, {
    path: ['terms'],
    error: 'Write the terms or add a PDF.',
  });

export const paperCopyInput = z.object({ fileId: id('Add the signed copy.'), signedOn: date() });

export const signatureInput = z.object({
  typedName: line('Type your full name.'),
  imageId: id('Draw your signature.'),
  consent: z.literal(true, 'Agree to sign electronically first.'),
});
