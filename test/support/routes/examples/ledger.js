import { filterByEach, sendAsLandlord, sendAsTenant, targetRecord } from './builders.js';

export function buildLedgerExamples(values) {
  const { leaseId, tenantId, chargeId, paymentId, bankRef: paymentMethodRef } = values;
  const amountCents = 1_000;
  return {
    'GET /leases/:id/ledger': targetRecord(leaseId),
    'POST /leases/:id/next-rent': targetRecord(leaseId),
    'POST /leases/:id/overdue-reminder': targetRecord(leaseId),
    'GET /reminders': filterByEach({ leaseId, chargeId }),
    'GET /reminders/:id': targetRecord(values.reminderId),

    'GET /leases/:id/deposit-settlement/preview': targetRecord(leaseId),
    'POST /leases/:id/deposit-settlement': targetRecord(leaseId, { applyCents: amountCents }),
    'DELETE /leases/:id/deposit-settlement': targetRecord(values.settledLeaseId),

    'GET /charges': filterByEach({ leaseId, workOrderId: values.orderId }),
    'POST /charges': { body: { leaseId, kind: 'other', amountCents } },
    'GET /charges/:id': targetRecord(chargeId),
    'POST /charges/:id/void': targetRecord(chargeId),
    'POST /charges/:id/credits': targetRecord(chargeId, { amountCents, note: 'Goodwill' }),

    'GET /payments': filterByEach({
      leaseId,
      chargeId,
      payerId: tenantId,
      processorRef: 'unknown',
    }),
    'POST /payments': [
      sendAsLandlord({ body: { leaseId, amountCents, method: 'offline', chargeIds: [chargeId] } }),
      sendAsTenant({ body: { leaseId, amountCents, method: 'ach', paymentMethodRef } }),
    ],
    'GET /payments/:id': targetRecord(paymentId),
    'POST /payments/:id/reverse': targetRecord(paymentId, { reason: 'bounced' }),

    'GET /payment-methods': {},
    'POST /payment-methods/setup': [
      sendAsLandlord({ body: { method: 'payout' } }),
      sendAsTenant({ body: { method: 'card' } }),
    ],
    'GET /payment-methods/:id': sendAsTenant(targetRecord(values.paymentMethodId)),
    'DELETE /payment-methods/:id': targetRecord(values.paymentMethodId),

    'GET /autopays': filterByEach({ leaseId, tenantId }),
    'GET /autopays/:id': targetRecord(values.autopayId),
    'GET /leases/:id/autopay': targetRecord(leaseId),
    'PUT /leases/:id/autopay': targetRecord(leaseId, { active: true, paymentMethodRef }),

    'GET /credit-reporting-enrollments': filterByEach({ leaseId, tenantId }),
    'GET /credit-reporting-enrollments/:id': targetRecord(values.enrollmentId),
    'GET /leases/:id/credit-reporting': targetRecord(leaseId),
    'PUT /leases/:id/credit-reporting': targetRecord(leaseId, { active: false }),
  };
}
