import { describeMoneyTerms } from '@gablebook/rules/lease-terms.js';
import { addressLine, placeName } from '@gablebook/rules/place.js';
import { draftDocument, openForSigning } from '../documents/documents.js';
import { landlordNameOf, partiesOf } from './tenants.js';

export const keyTermsOf = (lease) => [
  { label: 'Home', value: `${placeName(lease)}, ${addressLine(lease)}` },
  { label: 'Landlord', value: landlordNameOf(lease) },
  { label: lease.tenants.length === 1 ? 'Tenant' : 'Tenants', value: lease.tenantNames },
  ...describeMoneyTerms(lease),
];

/** Freezes the lease as it stands into the document that its parties sign. Answers its id. */
export async function issueLeaseDocument(ctx, lease) {
  const document = await draftDocument(ctx, {
    leaseId: lease.id,
    isLease: true,
    title: `Lease for ${placeName(lease)}`,
    keyTerms: keyTermsOf(lease),
    terms: lease.terms,
    fileId: lease.fileId,
  });
  await openForSigning(ctx, document, partiesOf(lease));
  await ctx.db.update('leases', lease.id, { documentId: document.id });
  return document.id;
}
