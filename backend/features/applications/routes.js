import {
  APPLICATION_STATUSES,
  SCREENING_STATUSES,
  tenantScreeningInput,
} from '@gablebook/rules/inputs/applications.js';
import { anyLine, date, email, id, oneOf, wholeNumber } from '@gablebook/rules/inputs/fields.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut, queryCents, queryNumber } from '../../http/shapes.js';
import { decideApplication } from './decisions.js';
import { deleteApplicationAsLandlord } from './deletion.js';
import { publicApplicationRoutes } from './public-routes.js';
import { getApplication, listApplications } from './queries.js';
import { getScreeningReport, listScreeningReports } from './report-queries.js';
import { requestScreening } from './screening.js';
import { applicationOut, applicationSummaryOut, screeningReportOut } from './shapes.js';
import { requestTenantConsent } from './tenant-screening.js';

const applicationQuery = listQuery({
  status: oneOf(APPLICATION_STATUSES),
  listingId: id(),
  unitId: id(),
  leaseId: id(),
  applicantEmail: email(),
  fullName: anyLine(),
  dob: date(),
  monthlyIncomeCents: queryCents(),
  employer: anyLine(),
});

const reportNumberFilter = queryNumber(wholeNumber(0, 9999));
const screeningReportQuery = listQuery({
  applicationId: id(),
  providerRef: anyLine(),
  status: oneOf(SCREENING_STATUSES),
  creditScore: reportNumberFilter,
  evictionsCount: reportNumberFilter,
  criminalRecordsCount: reportNumberFilter,
});

/** Limits the requests that can mail a consent request to one person. */
const getConsentMailLimits = (user, targetId) => [
  { key: `consent requests by ${user.id} for ${targetId}`, max: 10, minutes: 60 },
];

export const applicationRoutes = [
  route('GET /applications', {
    summary: 'List applications, newest first',
    access: 'landlord',
    query: applicationQuery,
    answer: pageOut(applicationOut),
    run: (ctx, { query }) => listApplications(ctx, query),
  }),
  route('GET /applications/summaries', {
    summary: 'List applications without answers or screening results, so a device may cache them',
    access: 'landlord',
    query: applicationQuery,
    answer: pageOut(applicationSummaryOut),
    run: (ctx, { query }) => listApplications(ctx, query),
  }),
  route('POST /applications', {
    summary: 'Ask a current tenant for their details and consent to screening',
    access: 'landlord',
    body: tenantScreeningInput,
    status: 201,
    answer: applicationOut,
    limits: ({ body }, { user }) => getConsentMailLimits(user, body.tenantId),
    run: (ctx, { body }) => requestTenantConsent(ctx, body),
  }),
  route('GET /applications/:id', {
    summary: 'Read an application with its latest screening report',
    access: 'landlord',
    answer: applicationOut,
    run: (ctx, { params }) => getApplication(ctx, params.id),
  }),
  route('DELETE /applications/:id', {
    summary: 'Delete an application that has not been screened',
    access: 'landlord',
    run: (ctx, { params }) => deleteApplicationAsLandlord(ctx, params.id),
  }),
  route('POST /applications/:id/screening', {
    summary: 'Request or retry screening. Without consent it fails and mails the applicant',
    access: 'landlord',
    answer: applicationOut,
    limits: ({ params }, { user }) => getConsentMailLimits(user, params.id),
    run: (ctx, { params }) => requestScreening(ctx, params.id),
  }),
  route('POST /applications/:id/approve', {
    summary: 'Approve an application',
    access: 'landlord',
    answer: applicationOut,
    run: (ctx, { params }) => decideApplication(ctx, params.id, 'approved'),
  }),
  route('POST /applications/:id/decline', {
    summary: 'Decline an application, with an adverse-action notice if it was screened',
    access: 'landlord',
    answer: applicationOut,
    run: (ctx, { params }) => decideApplication(ctx, params.id, 'declined'),
  }),
  route('GET /screening-reports', {
    summary: 'List screening reports, failed attempts included, newest first',
    access: 'landlord',
    query: screeningReportQuery,
    answer: pageOut(screeningReportOut),
    run: (ctx, { query }) => listScreeningReports(ctx, query),
  }),
  route('GET /screening-reports/:id', {
    summary: 'Read a screening report',
    access: 'landlord',
    answer: screeningReportOut,
    run: (ctx, { params }) => getScreeningReport(ctx, params.id),
  }),
  ...publicApplicationRoutes,
];
