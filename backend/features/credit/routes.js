import { creditReportingInput } from '@gablebook/rules/inputs/rent-options.js';
import { route } from '../../http/routes.js';
import { getLease } from '../leases/queries.js';
import { getCreditReporting, setCreditReporting } from './enrollments.js';
import { creditReportingOut } from './shapes.js';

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
];
