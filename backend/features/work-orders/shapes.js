import {
  MAX_CLOSED_COUNT,
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  WORK_ORDER_STATUSES,
} from '@gablebook/rules/work-orders/order.js';
import * as z from 'zod';
import { centsOut, dateOut, idOut, instantOut } from '../../http/shapes.js';

const roleOut = z.enum(['landlord', 'tenant']);
const nullableText = z.string().nullable();

/** The allowlist of fields that a tenant can read. */
export const ticketOut = z.object({
  id: idOut,
  number: z.int(),
  propertyId: idOut,
  propertyName: z.string(),
  address: z.string(),
  unitId: idOut.nullable(),
  unitLabel: nullableText,
  leaseId: idOut.nullable(),
  hasLeaseEnded: z.boolean(),
  tenantNames: nullableText,
  createdBy: idOut.nullable(),
  creatorRole: roleOut,
  category: z.enum(WORK_ORDER_CATEGORIES),
  priority: z.enum(WORK_ORDER_PRIORITIES),
  status: z.enum(WORK_ORDER_STATUSES),
  title: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  entryPermitted: z.boolean(),
  entryNote: nullableText,
  holdReason: nullableText,
  targetOn: dateOut,
  vendorName: nullableText,
  visitOn: dateOut.nullable(),
  visitStartTime: nullableText,
  visitEndTime: nullableText,
  today: dateOut,
  createdOn: dateOut,
  closedOn: dateOut.nullable(),
  confirmedAt: instantOut.nullable(),
  createdAt: instantOut,
  updatedAt: instantOut,
});

const markLandlordOnly = (field) => field.optional().describe('Sent only to the landlord.');

export const workOrderOut = ticketOut
  .extend({
    vendorPhone: markLandlordOnly(nullableText),
    hasCustomTarget: markLandlordOnly(z.boolean()),
    daysOverdue: markLandlordOnly(z.int()),
    costCents: markLandlordOnly(centsOut),
    unpostedCents: markLandlordOnly(centsOut),
    billedCents: markLandlordOnly(centsOut),
  })
  .meta({ id: 'WorkOrder' });

export const costOut = z
  .object({
    id: idOut,
    workOrderId: idOut,
    description: z.string(),
    amountCents: centsOut,
    paidOn: dateOut,
    category: z.string(),
    receiptId: idOut.nullable(),
    receiptUrl: nullableText,
    transactionId: idOut.nullable().describe('The expense, once the line is posted.'),
  })
  .meta({ id: 'WorkOrderCost' });

export const eventOut = z
  .object({
    id: idOut,
    kind: z.string(),
    authorId: idOut.nullable(),
    authorName: nullableText,
    authorRole: roleOut.nullable(),
    private: z.boolean(),
    body: nullableText,
    photoUrls: z.array(z.string()),
    details: z.record(z.string(), z.unknown()).describe('The values that the event set.'),
    createdAt: instantOut,
  })
  .meta({ id: 'WorkOrderEvent' });

export const workOrderDetailOut = workOrderOut
  .extend({
    timeline: z.array(eventOut),
    costs: markLandlordOnly(z.array(costOut)),
    bills: markLandlordOnly(
      z.array(z.object({ leaseId: idOut, tenantNames: z.string(), amountCents: centsOut })),
    ),
    hasJoinedTenant: markLandlordOnly(z.boolean()),
  })
  .meta({ id: 'WorkOrderDetail' });

export const overviewOut = z.object({
  counts: z
    .record(z.enum(WORK_ORDER_STATUSES), z.int())
    .describe(`The completed and cancelled counts stop at ${MAX_CLOSED_COUNT + 1}.`),
  recentMedianDays: z.number().nullable(),
});

export const vendorListOut = z.object({
  items: z.array(z.object({ name: z.string(), phone: nullableText })),
});

const spendRowsOut = z.array(
  z.object({ key: nullableText, name: nullableText, amountCents: centsOut, orderCount: z.int() }),
);

export const summaryOut = z.object({
  openCount: z.int(),
  overdueCount: z.int(),
  createdCount: z.int(),
  completedCount: z.int(),
  medianDays: z.number().nullable(),
  spendCents: centsOut,
  unpostedCents: centsOut,
  byCategory: spendRowsOut,
  byProperty: spendRowsOut,
  byVendor: spendRowsOut,
});
