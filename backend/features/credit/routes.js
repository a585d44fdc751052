import { id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { creditReportingInput } from '@gablebook/rules/inputs/rent-options.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut } from '../../http/shapes.js';
import { getLease } from '../leases/queries.js';
import { setCreditReporting } from './enrollments.js';
import { getCreditReporting, getEnrollment, listEnrollments } from './queries.js';
import { ENROLLMENT_STATUSES, creditReportingOut } from './shapes.js';

export const creditRoutes = [
  route('GET /leases/:id/credit-reporting', {
    summary: "Read the tenant's enrollment in credit reporting, and the months sent",
    access: 'tenant',
    answer: creditReportingOut,
    run: async (ctx, { params }) => getCreditReporting(ctx, await getLease(ctx, params.id)),
  }),
  route('PUT /leases/:id/credit-reporting', {
    summary: 'Opt in to credit reporting, or out of it',
    access: 'tenant',
    body: creditReportingInput,
    answer: creditReportingOut,
    run: (ctx, { params, body }) => setCreditReporting(ctx, params.id, body),
  }),
  route('GET /credit-reporting-enrollments', {
    summary: "List the tenant's enrollments in credit reporting",
    access: 'tenant',
    query: listQuery({ leaseId: id(), tenantId: id(), status: oneOf(ENROLLMENT_STATUSES) }),
    answer: pageOut(creditReportingOut),
    run: (ctx, { query }) => listEnrollments(ctx, query),
  }),
  route('GET /credit-reporting-enrollments/:id', {
    summary: 'Read an enrollment in credit reporting',
    access: 'tenant',
    answer: creditReportingOut,
    run: (ctx, { params }) => getEnrollment(ctx, params.id),
  }),
];
