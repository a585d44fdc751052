import { SAVED_METHODS } from '@gablebook/rules/inputs/ledger.js';
import * as z from 'zod';
import { dateOut, idOut, instantOut } from '../../http/shapes.js';

export const methodOut = z
  .object({
    id: idOut,
    method: z.enum(SAVED_METHODS),
    ref: z.string(),
    label: z.string(),
    isUsedByAutopay: z.boolean(),
  })
  .meta({ id: 'PaymentMethod' });

export const autopayOut = z
  .object({
    leaseId: idOut,
    active: z.boolean(),
    tenantId: idOut.nullable(),
    tenantName: z.string().nullable(),
    paymentMethodRef: z.string().nullable().describe('Null for everyone but the paying tenant.'),
    methodLabel: z.string().nullable(),
    nextDebitOn: dateOut
      .nullable()
      .describe('While inactive, the date of the first debit if it were turned on now.'),
  })
  .meta({ id: 'Autopay' });

export const reminderOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    chargeId: idOut.nullable().describe('Null if the rent was not a charge yet.'),
    kind: z.enum(['upcoming', 'due', 'overdue']),
    dueOn: dateOut,
    sendOn: dateOut,
    sentAt: instantOut,
  })
  .meta({ id: 'Reminder' });
