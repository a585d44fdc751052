// A ledger's parts as table rows, which are also what the API answers.
import {
  creditedCents,
  paidCents,
  pendingCents,
  statusOf,
} from '@gablebook/rules/ledger/charge.js';

export const ownerAndLease = ({ lease }) => ({ ownerId: lease.ownerId, leaseId: lease.id });

export const placeOf = ({ lease }) => ({
  ownerId: lease.ownerId,
  propertyId: lease.propertyId,
  unitId: lease.unitId,
  leaseId: lease.id,
});

export const chargeRow = (ledger, charge) => ({
  id: charge.id,
  ...placeOf(ledger),
  kind: charge.kind,
  amountCents: charge.amountCents,
  dueOn: charge.dueOn,
  note: charge.note ?? null,
  periodStart: charge.periodStart ?? null,
  periodEnd: charge.periodEnd ?? null,
  rescheduledOn: charge.rescheduledOn ?? null,
  rentChargeId: charge.rentChargeId ?? null,
  workOrderId: charge.workOrderId ?? null,
  voidReason: charge.voidReason ?? null,
  voidedAt: charge.voidedAt ?? null,
  createdAt: charge.createdAt,
  status: statusOf(charge),
  paidCents: paidCents(charge),
  pendingCents: pendingCents(charge),
  creditedCents: creditedCents(charge),
});

export const buildPaymentRow = (ledger, payment) => ({
  id: payment.id,
  ...ownerAndLease(ledger),
  payerId: payment.payerId ?? null,
  amountCents: payment.amountCents,
  method: payment.method,
  status: payment.status,
  paidOn: payment.paidOn,
  recordedOn: payment.recordedOn,
  autopayDueOn: payment.autopayDueOn ?? null,
  fromDeposit: payment.fromDeposit ?? false,
  hasSelectedCharges: payment.hasSelectedCharges ?? false,
  paymentMethodRef: payment.paymentMethodRef ?? null,
  methodLabel: payment.methodLabel ?? null,
  processorRef: payment.processorRef ?? null,
  note: payment.note ?? null,
  endedOn: payment.endedOn ?? null,
  endReason: payment.endReason ?? null,
  createdAt: payment.createdAt,
});

export const allocationRows = (ledger) =>
  ledger.charges.flatMap((charge) =>
    charge.allocations.map(({ id, payment, amountCents, appliedOn }) => ({
      id,
      ...ownerAndLease(ledger),
      paymentId: payment.id,
      chargeId: charge.id,
      amountCents,
      appliedOn,
    })),
  );

export const creditRows = (ledger) =>
  ledger.charges.flatMap((charge) =>
    charge.credits.map(({ id, amountCents, creditedOn, note, createdAt }) => ({
      id,
      ...ownerAndLease(ledger),
      chargeId: charge.id,
      amountCents,
      creditedOn,
      note,
      createdAt,
    })),
  );

export const depositEntryRows = (ledger) =>
  ledger.depositEntries.map(({ id, kind, amountCents, enteredOn, createdAt }) => ({
    id,
    ...ownerAndLease(ledger),
    kind,
    amountCents,
    enteredOn,
    createdAt,
  }));
