import { anyLine, date, email, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import {
  LATE_FEE_TYPES,
  LEASE_STATUSES,
  inviteCodeInput,
  inviteInput,
  leaseFields,
  leaseInput,
} from '@gablebook/rules/inputs/leases.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { idOut, listQuery, pageOut, queryCents, queryNumber } from '../../http/shapes.js';
import { changeDraft, deleteDraft, draftLease } from './drafts.js';
import { getInvite, inviteTenant, listInvites } from './invites.js';
import { redeemInvite } from './joining.js';
import { getLease, listLeases } from './queries.js';
import { sendLease } from './sending.js';
import { inviteOut, leaseOut } from './shapes.js';

// Invites go to any address that a landlord types, so they must not become a way to send spam.
const inviteLimits = (request, { user }) => [
  { key: `invites by ${user.id}`, max: 600, minutes: 60 },
];

export const leaseRoutes = [
  route('GET /leases', {
    summary: "List the user's leases, newest first",
    query: listQuery({
      propertyId: id(),
      unitId: id(),
      tenantId: id().describe('A user id among `tenantIds`.'),
      documentId: id(),
      previousLeaseId: id(),
      startOn: date(),
      endOn: date(),
      rentCents: queryCents(),
      dueDay: queryNumber(leaseFields.shape.dueDay),
      depositCents: queryCents(),
      graceDays: queryNumber(leaseFields.shape.graceDays),
      lateFeeType: oneOf(LATE_FEE_TYPES),
      lateFeeValue: queryNumber(leaseFields.shape.lateFeeValue),
      status: oneOf(LEASE_STATUSES),
      search: anyLine(),
    }),
    answer: pageOut(leaseOut),
    run: (ctx, { query }) => listLeases(ctx, query),
  }),
  route('POST /leases', {
    summary: 'Draft a lease',
    access: 'landlord',
    body: leaseInput,
    status: 201,
    answer: leaseOut,
    run: (ctx, { body }) => draftLease(ctx, body),
  }),
  route('GET /leases/:id', {
    summary: 'Read a lease',
    answer: leaseOut,
    run: (ctx, { params }) => getLease(ctx, params.id),
  }),
  route('PATCH /leases/:id', {
    summary: 'Change a draft lease',
    access: 'landlord',
    body: leaseFields.partial(),
    answer: leaseOut,
    run: (ctx, { params, body }) => changeDraft(ctx, params.id, body),
  }),
  route('DELETE /leases/:id', {
    summary: 'Delete a draft lease',
    access: 'landlord',
    run: (ctx, { params }) => deleteDraft(ctx, params.id),
  }),
  route('POST /leases/:id/send', {
    summary: 'Send a draft for signing, and invite its tenants',
    access: 'landlord',
    answer: leaseOut,
    limits: inviteLimits,
    run: (ctx, { params }) => sendLease(ctx, params.id),
  }),
  route('GET /invites', {
    summary: 'List invites',
    access: 'landlord',
    query: listQuery({ leaseId: id(), email: email() }),
    answer: pageOut(inviteOut),
    run: (ctx, { query }) => listInvites(ctx, query),
  }),
  route('GET /invites/:id', {
    summary: 'Read an invite',
    access: 'landlord',
    answer: inviteOut,
    run: (ctx, { params }) => getInvite(ctx, params.id),
  }),
  route('POST /invites', {
    summary: 'Invite a tenant, or invite them again at the same or a corrected address',
    access: 'landlord',
    body: inviteInput,
    status: 201,
    answer: inviteOut,
    limits: inviteLimits,
    run: (ctx, { body }) => inviteTenant(ctx, body),
  }),
  route('POST /invites/redeem', {
    summary: 'Join a lease with an invite code, signed in as the invited address',
    body: inviteCodeInput,
    answer: inviteOut.extend({ code: z.string(), documentToSignId: idOut.nullable() }),
    limits: ({ ip }, { user }) => [
      { key: `invite codes tried by ${user.id}`, max: 20, minutes: 15 },
      { key: `invite codes tried by ${ip}`, max: 600, minutes: 15 },
    ],
    run: async (ctx, { body: { code } }) => ({ ...(await redeemInvite(ctx, code)), code }),
  }),
];
