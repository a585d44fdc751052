import { LATE_FEE_TYPES, LEASE_STATUSES } from '@gablebook/rules/inputs/leases.js';
import * as z from 'zod';
import { centsOut, dateOut, idOut, instantOut } from '../../http/shapes.js';

const tenantOut = z.object({
  id: idOut,
  name: z.string(),
  email: z.string().nullable(),
  userId: idOut.nullable(),
  invite: z.enum(['sent', 'expired', 'accepted']).nullable(),
});

export const leaseOut = z
  .object({
    id: idOut,
    status: z.enum(LEASE_STATUSES),
    propertyId: idOut,
    propertyName: z.string(),
    unitId: idOut,
    unitLabel: z.string(),
    landlordName: z.string(),
    tenants: z.array(tenantOut),
    tenantIds: z.array(idOut).describe('The user ids of the tenants who have joined.'),
    tenantNames: z.string(),
    startOn: dateOut,
    endOn: dateOut,
    monthToMonth: z.boolean(),
    rentCents: centsOut,
    dueDay: z.int(),
    prorate: z.boolean(),
    billFrom: dateOut,
    depositCents: centsOut,
    depositHeld: z.boolean(),
    graceDays: z.int(),
    lateFeeType: z.enum(LATE_FEE_TYPES),
    lateFeeValue: z.int(),
    terms: z.string().nullable(),
    fileId: idOut.nullable(),
    fileUrl: z.string().nullable(),
    documentId: idOut.nullable(),
    previousLeaseId: idOut.nullable(),
    activatedOn: dateOut.nullable(),
    dueCents: centsOut,
    today: dateOut.describe("Today's date at the property."),
  })
  .meta({ id: 'Lease' });

export const inviteOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    partyId: idOut,
    email: z.string(),
    expiresAt: instantOut,
    acceptedAt: instantOut.nullable(),
  })
  .meta({ id: 'Invite' });
