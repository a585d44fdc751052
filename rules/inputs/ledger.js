import * as z from 'zod';
import { CHARGE_KINDS } from '../ledger/charge.js';
import { PAYMENT_METHODS } from '../ledger/payment-status.js';
import { LIMITS } from '../limits.js';
import { MIN_PAYMENT_CENTS } from '../money.js';
import { anyLine, anyText, cents, date, flag, id, oneOf, optional, text } from './fields.js';

export const SAVED_METHODS = ['ach', 'card', 'payout'];

export const chargeInput = z.object({
  leaseId: id('Choose a lease.'),
  kind: oneOf(CHARGE_KINDS),
  amountCents: cents(),
  dueOn: optional(date()),
  note: optional(anyText()),
});

export const paymentInput = z.object({
  leaseId: id('Choose a lease.'),
  amountCents: cents(MIN_PAYMENT_CENTS),
  method: oneOf(PAYMENT_METHODS, 'Choose how to pay.'),
  paymentMethodRef: optional(anyLine()),
  paidOn: optional(date()),
  chargeIds: optional(z.array(id()).min(1, 'Choose at least one charge.').max(LIMITS.pageSize)),
  note: optional(anyText()),
  withNextRent: flag()
    .optional()
    .describe(
      'For an offline payment: first creates the next rent charge, so that it can be paid.',
    ),
});

export const methodSetupInput = z.object({
  method: oneOf(SAVED_METHODS),
  returnTo: oneOf(['web', 'app']).default('web'),
});

export const creditInput = z.object({
  amountCents: cents(),
  note: text('Say what the credit is for.'),
});

export const reversalInput = z.object({ reason: oneOf(['mistake', 'bounced', 'refunded']) });

export const settlementInput = z.object({ applyCents: cents(0) });
