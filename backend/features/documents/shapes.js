import { DOCUMENT_STATUSES } from '@gablebook/rules/inputs/documents.js';
import * as z from 'zod';
import { dateOut, idOut, instantOut } from '../../http/shapes.js';

const signerOut = z.object({
  id: idOut,
  userId: idOut.nullable(),
  role: z.enum(['landlord', 'tenant']),
  name: z.string(),
  signedAt: instantOut.nullable(),
});

export const signatureOut = z
  .object({
    id: idOut,
    documentId: idOut,
    signerId: idOut,
    userId: idOut.nullable(),
    typedName: z.string(),
    imageUrl: z.string().nullable(),
    consent: z.boolean(),
    onPaper: z.boolean(),
    paperSignedOn: dateOut.nullable(),
    contentSha256: z.string(),
    ip: z.string().nullable(),
    signedAt: instantOut,
  })
  .meta({ id: 'Signature' });

export const documentOut = z
  .object({
    id: idOut,
    ownerId: idOut,
    leaseId: idOut,
    isLease: z.boolean(),
    isUnsignedLease: z.boolean(),
    title: z.string(),
    keyTerms: z.array(z.object({ label: z.string(), value: z.string() })),
    terms: z.string().nullable(),
    fileId: idOut.nullable(),
    fileUrl: z.string().nullable(),
    fileContentType: z.string().nullable(),
    fileSha256: z.string().nullable(),
    contentSha256: z.string().nullable(),
    status: z.enum(DOCUMENT_STATUSES),
    signers: z.array(signerOut),
    signatures: z.array(signatureOut),
    awaitsMySignature: z.boolean(),
    replacesId: idOut.nullable(),
    replacementId: idOut.nullable(),
    canReplace: z.boolean(),
    createdAt: instantOut,
    signedAt: instantOut.nullable(),
    voidedAt: instantOut.nullable(),
  })
  .meta({ id: 'Document' });
