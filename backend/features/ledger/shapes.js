import { CHARGE_KINDS } from '@gablebook/rules/ledger/charge.js';
import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@gablebook/rules/ledger/payment-status.js';
import * as z from 'zod';
import { centsOut, dateOut, idOut, instantOut } from '../../http/shapes.js';

export const chargeOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    kind: z.enum(CHARGE_KINDS),
    status: z.enum(['open', 'paid', 'void']),
    amountCents: centsOut,
    paidCents: centsOut,
    pendingCents: centsOut,
    creditedCents: centsOut,
    dueOn: dateOut,
    note: z.string().nullable(),
    periodStart: dateOut.nullable(),
    periodEnd: dateOut.nullable(),
    rentChargeId: idOut.nullable(),
    workOrderId: idOut.nullable(),
    voidReason: z.enum(['by_landlord', 'lease_ended', 'rent_voided', 'paid_in_grace']).nullable(),
    voidedAt: instantOut.nullable(),
    createdAt: instantOut,
  })
  .meta({ id: 'Charge' });

export const paymentOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    chargeIds: z.array(idOut),
    payerId: idOut.nullable(),
    amountCents: centsOut,
    method: z.enum(PAYMENT_METHODS),
    methodLabel: z.string().nullable(),
    processorRef: z.string().nullable(),
    status: z.enum(PAYMENT_STATUSES),
    paidOn: dateOut,
    recordedOn: dateOut,
    autopayDueOn: dateOut.nullable(),
    fromDeposit: z.boolean(),
    note: z.string().nullable(),
    endedOn: dateOut.nullable(),
    endReason: z.enum(['declined', 'returned', 'bounced', 'mistake']).nullable(),
    createdAt: instantOut,
  })
  .meta({ id: 'Payment' });

export const ledgerTotals = {
  balanceCents: centsOut.describe('Everything unpaid.'),
  dueCents: centsOut.describe('The part of the balance that is due by today.'),
  pendingCents: centsOut,
  payableCents: centsOut.describe('The balance less pending payments: the most that can be paid.'),
  depositHeldCents: centsOut,
  owedBackCents: centsOut.describe('Rent paid for periods after an early end.'),
  today: dateOut,
  nextDueOn: dateOut.nullable(),
  nextRent: z
    .object({ dueOn: dateOut, periodStart: dateOut, amountCents: centsOut })
    .nullable()
    .describe('The next rent that is not a charge yet.'),
};

const settlementItemOut = z.object({
  chargeId: idOut,
  leaseId: idOut,
  kind: z.enum(CHARGE_KINDS),
  dueOn: dateOut,
  periodStart: dateOut.nullable(),
  note: z.string().nullable(),
  amountCents: centsOut,
});

export const settlementPreviewOut = z.object({
  heldCents: centsOut,
  pendingCents: centsOut,
  openItems: z
    .array(settlementItemOut)
    .describe('The unpaid rest of each open charge of this lease and of the leases it renewed.'),
});

export const settlementOut = z
  .object({
    leaseId: idOut,
    settledOn: dateOut,
    heldCents: centsOut,
    appliedCents: centsOut,
    returnedCents: centsOut,
    isUndone: z.boolean(),
    items: z.array(settlementItemOut),
    createdAt: instantOut,
  })
  .meta({ id: 'DepositSettlement' });

export const ledgerOut = z.object({
  ...ledgerTotals,
  charges: z.array(chargeOut),
  payments: z.array(paymentOut),
  credits: z.array(
    z.object({
      id: idOut,
      chargeId: idOut,
      amountCents: centsOut,
      creditedOn: dateOut,
      note: z.string(),
      createdAt: instantOut,
    }),
  ),
  allocations: z.array(
    z.object({ paymentId: idOut, chargeId: idOut, amountCents: centsOut, appliedOn: dateOut }),
  ),
  settlements: z.array(settlementOut),
  depositEntries: z.array(
    z.object({
      id: idOut,
      kind: z.enum(['already_held', 'applied', 'returned', 'settlement_undone']),
      amountCents: centsOut,
      enteredOn: dateOut,
    }),
  ),
});
