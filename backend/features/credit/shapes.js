import * as z from 'zod';
import { centsOut, idOut, instantOut } from '../../http/shapes.js';

const monthOut = z.string().describe('YYYY-MM');

export const creditReportingOut = z
  .object({
    leaseId: idOut,
    tenantId: idOut,
    active: z.boolean(),
    status: z.enum(['active', 'cancelled']).nullable().describe('Null before the first opt-in.'),
    optedInAt: instantOut.nullable(),
    lastReportedMonth: monthOut.nullable(),
    reports: z
      .array(z.object({ month: monthOut, amountCents: centsOut }))
      .describe('The months sent, latest first.'),
  })
  .meta({ id: 'CreditReportingEnrollment' });
