import { leaseEndInput, paperSigningInput } from '@gablebook/rules/inputs/leases.js';
import { leaseOut } from '../../features/leases/shapes.js';
import { route } from '../../http/routes.js';
import { endLease } from './ending.js';
import { continueMonthToMonth } from './month-to-month.js';
import { enterPaperLease } from './paper-lease.js';

export const tenancyRoutes = [
  route('POST /leases/:id/signed-on-paper', {
    summary: 'Activate a draft that everyone signed on paper',
    access: 'landlord',
    body: paperSigningInput,
    answer: leaseOut,
    run: (ctx, { params, body }) => enterPaperLease(ctx, params.id, body),
  }),
  route('POST /leases/:id/month-to-month', {
    summary: 'Let an active fixed-term lease run on after its end date',
    access: 'landlord',
    answer: leaseOut,
    run: (ctx, { params }) => continueMonthToMonth(ctx, params.id),
  }),
  route('POST /leases/:id/end', {
    summary: 'End a lease early, or end one that runs month to month',
    access: 'landlord',
    body: leaseEndInput,
    answer: leaseOut,
    run: (ctx, { params, body }) => endLease(ctx, params.id, body),
  }),
];
