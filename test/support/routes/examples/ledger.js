import { filterByEach, sendAsLandlord, sendAsTenant, targetRecord } from './builders.js';

export function buildLedgerExamples(values) {
  const { leaseId, chargeId, paymentId, bankRef: paymentMethodRef } = values;
  const amountCents = 1_000;
  return {
    'GET /leases/:id/ledger': targetRecord(leaseId),
    'POST /leases/:id/next-rent': targetRecord(leaseId),
    'POST /leases/:id/overdue-reminder': targetRecord(leaseId),
    'GET /reminders': filterByEach({ leaseId }),

    'GET /leases/:id/deposit-settlement/preview': targetRecord(leaseId),
    'POST /leases/:id/deposit-settlement': targetRecord(leaseId, { applyCents: amountCents }),
    'DELETE /leases/:id/deposit-settlement': targetRecord(values.settledLeaseId),

    'GET /charges': filterByEach({ leaseId }),
    'POST /charges': { body: { leaseId, kind: 'other', amountCents } },
    'GET /charges/:id': targetRecord(chargeId),
    'POST /charges/:id/void': targetRecord(chargeId),
    'POST /charges/:id/credits': targetRecord(chargeId, { amountCents, note: 'Goodwill' }),

    'GET /payments': filterByEach({ leaseId, payerId: values.tenantId }),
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
    'DELETE /payment-methods/:id': targetRecord(values.paymentMethodId),

    'GET /leases/:id/autopay': targetRecord(leaseId),
    'PUT /leases/:id/autopay': targetRecord(leaseId, { active: true, paymentMethodRef }),
    'GET /leases/:id/credit-reporting': targetRecord(leaseId),
    'PUT /leases/:id/credit-reporting': targetRecord(leaseId, { active: false }),
  };
}
