import { filterByEach, sendAsLandlord, sendAsTenant, targetRecord } from './builders.js';

export function buildWorkOrderExamples(values) {
  const { propertyId, unitId, leaseId, orderId, costId, receiptId } = values;
  const location = { propertyId, unitId, leaseId };
  const problem = { category: 'hvac', description: 'No heat.' };
  const landlordPhotos = { photoIds: [values.privatePhotoId] };
  const tenantPhotos = { photoIds: [values.orderPhotoId] };
  const cost = { amountCents: 1_000, receiptId };
  return {
    'GET /work-orders': filterByEach({ ...location, createdBy: values.tenantId, search: 'marker' }),
    'GET /work-orders.csv': filterByEach(location),
    'GET /work-orders/overview': filterByEach(location),
    'GET /work-orders/summary': filterByEach({ propertyId, unitId }),
    'GET /work-orders/vendors': {},
    'POST /work-orders': [
      sendAsLandlord({ body: { ...problem, propertyId } }),
      sendAsLandlord({ body: { ...problem, unitId, leaseId, ...landlordPhotos } }),
      sendAsTenant({ body: { ...problem, unitId, leaseId, ...tenantPhotos } }),
    ],
    'GET /work-orders/:id': [
      targetRecord(orderId),
      sendAsLandlord(targetRecord(values.privateOrderId)),
    ],
    'PATCH /work-orders/:id': [
      targetRecord(orderId, { status: 'cancelled' }),
      sendAsLandlord(targetRecord(values.privateOrderId, { leaseId })),
    ],
    'POST /work-orders/:id/comments': [
      targetRecord(orderId, { body: 'Still dripping.' }),
      sendAsLandlord(targetRecord(orderId, landlordPhotos)),
      sendAsTenant(targetRecord(orderId, tenantPhotos)),
    ],
    'POST /work-orders/:id/completion': targetRecord(orderId, cost),
    'POST /work-orders/:id/confirmation': targetRecord(values.completedOrderId),
    'GET /work-orders/:id/costs': targetRecord(orderId),
    'GET /work-orders/:id/costs/:costId': { params: { id: orderId, costId } },
    'POST /work-orders/:id/costs': targetRecord(orderId, { ...cost, description: 'Parts' }),
    'PATCH /work-orders/:id/costs/:costId': { params: { id: orderId, costId }, body: cost },
    'DELETE /work-orders/:id/costs/:costId': { params: { id: orderId, costId } },
    'POST /work-orders/:id/expense': targetRecord(orderId),
    'POST /work-orders/:id/charge': targetRecord(orderId, { amountCents: 1_000 }),
  };
}
