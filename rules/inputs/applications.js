import * as z from 'zod';
import { anyLine, cents, date, email, flag, id, line } from './fields.js';

export const APPLICATION_STATUSES = ['submitted', 'screening', 'approved', 'declined'];
export const SCREENING_STATUSES = ['pending', 'complete', 'failed'];

export const applicantDetailsInput = z.object({
  fullName: line('Enter your full name.'),
  dob: date(),
  monthlyIncomeCents: cents(0),
  employer: anyLine(),
  priorAddress: line('Enter your current or last address.', 500),
});

export const applicationInput = applicantDetailsInput.extend({
  applicantEmail: email(),
  consent: flag().default(false),
});

/** The details are required only from a current tenant, who has filled in no application form. */
export const consentInput = applicantDetailsInput.partial().extend({
  consent: z.literal(true, 'Screening needs your consent.').optional(),
});

export const tenantScreeningInput = z.object({
  leaseId: id('Choose a lease.'),
  tenantId: id('Choose a tenant.'),
});
