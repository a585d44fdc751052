import * as z from 'zod';
import { EXPENSE_CATEGORIES } from '../categories.js';
import { formatPhone, parsePhone } from '../phone.js';
import {
  MAX_WORK_ORDER_PHOTOS,
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  WORK_ORDER_STATUSES,
} from '../work-orders/order.js';
import {
  anyLine,
  anyText,
  cents,
  date,
  flag,
  id,
  line,
  oneOf,
  optional,
  photoIds,
  text,
} from './fields.js';

const MAX_ENTRY_NOTE_LENGTH = 500;

const timeField = z.iso.time({ precision: -1, error: 'Give a time as HH:MM, such as 13:30.' });

const phoneField = anyLine(40)
  .overwrite(formatPhone)
  .refine(parsePhone, 'Enter a phone number, such as (614) 555-0142.');

const problemFields = {
  category: oneOf(WORK_ORDER_CATEGORIES, 'Choose what kind of problem it is.'),
  description: text('Describe the problem.'),
  priority: oneOf(WORK_ORDER_PRIORITIES),
  entryPermitted: flag(),
  entryNote: optional(anyText(MAX_ENTRY_NOTE_LENGTH)),
};

export const workOrderInput = z
  .object({
    propertyId: optional(id()),
    unitId: optional(id()),
    leaseId: optional(id()),
    ...problemFields,
    title: optional(anyLine()),
    priority: problemFields.priority.default('normal'),
    entryPermitted: problemFields.entryPermitted.default(false),
    photoIds: photoIds(MAX_WORK_ORDER_PHOTOS).default([]),
  })
  .refine(({ propertyId, unitId }) => propertyId || unitId, {
    path: ['propertyId'],
    error: 'Choose a property or a unit.',
  });

const editableFields = {
  ...problemFields,
  title: line('Give the work order a title.'),
  status: oneOf(WORK_ORDER_STATUSES),
  leaseId: optional(id()),
  holdReason: optional(anyLine()),
  targetOn: optional(date()).describe('Null restores the date that the priority sets.'),
  vendorName: optional(anyLine()),
  vendorPhone: optional(phoneField),
  visitOn: optional(date()),
  visitStartTime: optional(timeField),
  visitEndTime: optional(timeField),
};

const lastReadValue = z.union([z.string(), z.boolean(), z.null()]);

export const workOrderChange = z
  .object({
    ...editableFields,
    expected: z
      .object(Object.fromEntries(Object.keys(editableFields).map((name) => [name, lastReadValue])))
      .partial()
      .describe('The changed fields as last read. A mismatch is refused with 409 edit_conflict.'),
  })
  .partial();

export const holdInput = z.object({ holdReason: line('Say what the work is waiting for.') });

export const visitInput = workOrderChange
  .pick({ visitStartTime: true, visitEndTime: true })
  .extend({ visitOn: date() });

export const commentInput = z
  .object({
    body: anyText().default(''),
    photoIds: photoIds(MAX_WORK_ORDER_PHOTOS).default([]),
    private: flag().default(false),
  })
  .refine((comment) => comment.body || comment.photoIds.length > 0, {
    path: ['body'],
    error: 'Write something, or add a photo.',
  });

export const costFields = z.object({
  description: line('Say what the cost is for.'),
  amountCents: cents(),
  paidOn: date(),
  category: oneOf(EXPENSE_CATEGORIES, 'Choose an expense category.'),
  receiptId: optional(id()),
});

export const costChange = costFields.partial();

export const costInput = costFields.extend({
  paidOn: optional(costFields.shape.paidOn),
  category: optional(costFields.shape.category),
});

export const completionInput = costInput
  .omit({ description: true })
  .extend({ amountCents: optional(cents(0)), addToExpenses: flag().default(true) })
  .refine(({ amountCents, receiptId }) => amountCents || !receiptId, {
    path: ['amountCents'],
    error: 'Enter the amount on the receipt.',
  });

export const tenantBillInput = z.object({ amountCents: cents(), dueOn: optional(date()) });
