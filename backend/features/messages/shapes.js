import { LEASE_STATUSES } from '@gablebook/rules/inputs/leases.js';
import * as z from 'zod';
import { idOut, instantOut } from '../../http/shapes.js';

export const messageOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    senderId: idOut,
    senderName: z.string(),
    body: z.string(),
    photoUrl: z.string().nullable(),
    sentAt: instantOut,
    readAt: instantOut.nullable(),
    readerNames: z.array(z.string()),
    isUnread: z.boolean(),
  })
  .meta({ id: 'Message' });

export const threadOut = z
  .object({
    id: idOut.describe("The lease's id."),
    leaseStatus: z.enum([...LEASE_STATUSES, 'upcoming']),
    propertyName: z.string(),
    unitLabel: z.string(),
    landlordName: z.string(),
    tenantNames: z.string(),
    unjoinedNames: z.array(z.string()),
    lastMessage: z.object({ senderId: idOut, body: z.string(), sentAt: instantOut }).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Thread' });

export const unreadCountOut = z.object({ unreadMessages: z.int(), unreadThreads: z.int() });
