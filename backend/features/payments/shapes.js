import { SAVED_METHODS } from '@gablebook/rules/inputs/ledger.js';
import { NOTIFICATION_CHANNELS } from '@gablebook/rules/notifications.js';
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
    id: idOut.nullable().describe('Null until autopay is first turned on for this lease.'),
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

export const autopayRecordOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    tenantId: idOut,
    paymentMethodRef: autopayOut.shape.paymentMethodRef,
    active: z.boolean(),
  })
  .meta({ id: 'AutopayRecord' });

export const reminderOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    chargeId: idOut.nullable().describe('Null while the rent is not a charge yet.'),
    kind: z.enum(['upcoming', 'due', 'overdue', 'autopay']),
    channel: z
      .enum(NOTIFICATION_CHANNELS)
      .nullable()
      .describe('Null if it reached only the in-app inbox.'),
    dueOn: dateOut,
    sendOn: dateOut,
    sentAt: instantOut,
  })
  .meta({ id: 'Reminder' });
