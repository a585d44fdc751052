import { APPLICATION_STATUSES, SCREENING_STATUSES } from '@gablebook/rules/inputs/applications.js';
import * as z from 'zod';
import { centsOut, dateOut, idOut, instantOut } from '../../http/shapes.js';

export const screeningReportOut = z
  .object({
    id: idOut,
    applicationId: idOut,
    providerRef: z.string().nullable(),
    status: z.enum(SCREENING_STATUSES),
    creditScore: z.int().nullable(),
    evictionsCount: z.int().nullable(),
    criminalRecordsCount: z.int().nullable(),
    reportUrl: z.string().nullable(),
    agency: z.object({ name: z.string(), address: z.string(), phone: z.string() }).nullable(),
    createdAt: instantOut,
    completedAt: instantOut.nullable(),
  })
  .meta({ id: 'ScreeningReport' });

const commonFields = {
  id: idOut,
  listingId: idOut.nullable().describe('Null for the screening of a current tenant.'),
  status: z.enum(APPLICATION_STATUSES),
  fullName: z.string(),
  unitLabel: z.string(),
  consentAt: instantOut.nullable(),
  createdAt: instantOut,
};

export const applicationSummaryOut = z
  .object({
    ...commonFields,
    propertyName: z.string(),
    screening: z.object({ status: z.enum(SCREENING_STATUSES) }).nullable(),
  })
  .meta({ id: 'ApplicationSummary' });

// The address is unverified, so after a typo the link reaches a stranger. It shows no answers.
export const publicApplicationOut = z
  .object({
    ...commonFields,
    applicantEmail: z.string(),
    street: z.string(),
    landlordName: z.string(),
  })
  .meta({ id: 'PublicApplication' });

/** The response to a submission, which repeats the answers that the caller has just sent. */
export const submittedApplicationOut = publicApplicationOut.extend({
  dob: dateOut,
  monthlyIncomeCents: centsOut,
  employer: z.string(),
  priorAddress: z.string(),
});

export const applicationOut = z
  .object({
    ...commonFields,
    propertyName: z.string(),
    unitId: idOut,
    leaseId: idOut.nullable(),
    tenantId: idOut.nullable(),
    applicantEmail: z.string(),
    dob: dateOut.nullable(),
    monthlyIncomeCents: centsOut.nullable(),
    employer: z.string().nullable(),
    priorAddress: z.string().nullable(),
    rentCents: centsOut.describe("The listing's rent, or the lease's for a current tenant."),
    availableOn: dateOut.nullable(),
    today: dateOut,
    decidedAt: instantOut.nullable(),
    screening: screeningReportOut.nullable(),
  })
  .meta({ id: 'Application' });
