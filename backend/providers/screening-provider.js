/**
 * The ScreeningProvider interface.
 *
 * - `request(applicationId, {reportId, consentAt, applicant})` orders a report and returns
 *   `{providerRef}`, or `{status: 'failed'}` if the order is rejected immediately. `applicant` is
 *   `{fullName, email, dob, priorAddress}`. After an error or a timeout it is called again with the
 *   same `reportId`, and must not order a second report. A landlord's retry has a new `reportId`.
 * - `confirm({headers, body})` verifies a callback's raw bytes. It returns a `screeningEvent`, or
 *   null for an irrelevant event, and throws if the callback is not authentic.
 */
import { id, line, text } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { required } from './calls.js';

const reportReference = { reportId: id(), providerRef: line().optional() };

export const screeningEvent = z.discriminatedUnion('status', [
  z.object({ ...reportReference, status: z.literal('failed') }),
  z.object({
    ...reportReference,
    status: z.literal('complete'),
    creditScore: z.int32().min(0).nullish(),
    // The score's range, source and key factors, quoted in the adverse-action notice.
    creditScoreDisclosure: text().nullish(),
    evictionsCount: z.int32().min(0).nullish(),
    criminalRecordsCount: z.int32().min(0).nullish(),
    reportUrl: z.url({ protocol: /^https$/ }).nullish(),
    agency: z.object({ name: line(), address: line(), phone: line() }),
  }),
]);

export const requireScreeningProvider = ({ providers }) =>
  required(providers.screeningProvider, 'Screening');
