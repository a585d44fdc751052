import { usualTerms } from '../../rentals.js';
import { PORTFOLIO_TODAY, RENEWAL_DATES } from '../portfolio.js';
import { filterByEach, sendAsLandlord, sendAsTenant, targetRecord } from './builders.js';

export function buildLeaseExamples(values) {
  const { propertyId, unitId, leaseId, draftLeaseId, draftDocumentId, sentDocumentId } = values;
  const { landlordId, tenantId, leaseDocumentId: documentId } = values;
  const fileId = values.draftFileId;
  const renewal = usualTerms(
    { id: unitId },
    { ...RENEWAL_DATES, previousLeaseId: leaseId, fileId },
  );
  const paperCopy = { fileId, signedOn: PORTFOLIO_TODAY };
  const signWith = (imageId) =>
    targetRecord(sentDocumentId, { typedName: 'Alex Moreau', imageId, consent: true });
  return {
    'GET /leases': filterByEach({
      propertyId,
      unitId,
      tenantId,
      documentId,
      previousLeaseId: leaseId,
    }),
    'POST /leases': [{ body: usualTerms({ id: values.vacantUnitId }) }, { body: renewal }],
    'GET /leases/:id': [targetRecord(leaseId), sendAsLandlord(targetRecord(draftLeaseId))],
    'PATCH /leases/:id': targetRecord(draftLeaseId, renewal),
    'DELETE /leases/:id': targetRecord(draftLeaseId),
    'POST /leases/:id/send': targetRecord(draftLeaseId),
    'POST /leases/:id/signed-on-paper': targetRecord(draftLeaseId, paperCopy),
    'POST /leases/:id/month-to-month': targetRecord(leaseId),
    'POST /leases/:id/end': targetRecord(leaseId, { endOn: '2027-06-30' }),

    'GET /invites': filterByEach({ leaseId }),
    'GET /invites/:id': targetRecord(values.inviteId),
    'POST /invites': {
      body: { leaseId: values.sentLeaseId, partyId: values.partyId, email: 'alex@example.com' },
    },
    'POST /invites/redeem': { body: { code: values.inviteCode }, sentBy: ['invitee'] },

    'GET /documents': filterByEach({ ownerId: landlordId, leaseId }),
    'POST /documents': {
      body: { leaseId, replacesId: values.voidDocumentId, title: 'Pet addendum', fileId },
    },
    'GET /documents/:id': [
      targetRecord(sentDocumentId),
      sendAsLandlord(targetRecord(draftDocumentId)),
    ],
    'PATCH /documents/:id': targetRecord(draftDocumentId, { fileId }),
    'DELETE /documents/:id': targetRecord(draftDocumentId),
    'POST /documents/:id/send': targetRecord(draftDocumentId),
    'POST /documents/:id/signed-on-paper': targetRecord(draftDocumentId, paperCopy),
    'POST /documents/:id/void': targetRecord(sentDocumentId),
    'GET /signatures': filterByEach({ documentId, userId: tenantId }),
    'GET /signatures/:id': targetRecord(values.signatureId),
    'GET /documents/:id/signatures': { ...targetRecord(documentId), query: { userId: tenantId } },
    'POST /documents/:id/signatures': [
      sendAsLandlord(signWith(values.privatePhotoId)),
      sendAsTenant(signWith(values.signatureImageId)),
    ],

    'GET /threads': {},
    'GET /threads/:leaseId': { params: { leaseId } },
    'GET /messages/unread-count': {},
    'GET /messages': filterByEach({ leaseId, senderId: tenantId }),
    'GET /messages/:id': targetRecord(values.messageId),
    'GET /leases/:id/messages': [
      targetRecord(leaseId),
      { ...targetRecord(leaseId), query: { senderId: tenantId } },
    ],
    'POST /leases/:id/messages': [
      targetRecord(leaseId, { body: 'The gate sticks.' }),
      sendAsLandlord(targetRecord(leaseId, { photoId: values.receiptId })),
      sendAsTenant(targetRecord(leaseId, { photoId: values.orderPhotoId })),
    ],
    'POST /leases/:id/messages/read': targetRecord(leaseId, { throughId: values.messageId }),
  };
}
