import * as z from 'zod';
import { centsOut, idOut, instantOut } from '../../http/shapes.js';

export const ENROLLMENT_STATUSES = ['active', 'cancelled'];

const monthOut = z.string().describe('YYYY-MM');

export const creditReportingOut = z
  .object({
    id: idOut.nullable().describe('Null before the first opt-in.'),
    leaseId: idOut,
    tenantId: idOut,
    active: z.boolean(),
    status: z.enum(ENROLLMENT_STATUSES).nullable().describe('Null before the first opt-in.'),
    optedInAt: instantOut.nullable(),
    lastReportedMonth: monthOut.nullable(),
    reports: z
      .array(z.object({ month: monthOut, amountCents: centsOut }))
      .describe('The months sent, latest first.'),
  })
  .meta({ id: 'CreditReportingEnrollment' });
