import { leaseEndInput, paperSigningInput } from '@gablebook/rules/inputs/leases.js';
import { leaseOut } from '../../features/leases/shapes.js';
import { route } from '../../http/routes.js';
import { activatePaperLease } from './activation.js';
import { endLease } from './ending.js';

export const tenancyRoutes = [
  route('POST /leases/:id/signed-on-paper', {
    summary: 'Activate a draft that everyone signed on paper',
    access: 'landlord',
    body: paperSigningInput,
    answer: leaseOut,
    run: (ctx, { params, body }) => activatePaperLease(ctx, params.id, body),
  }),
  route('POST /leases/:id/end', {
    summary: 'End a lease early, or end one that runs month to month',
    access: 'landlord',
    body: leaseEndInput,
    answer: leaseOut,
    run: (ctx, { params, body }) => endLease(ctx, params.id, body),
  }),
];
