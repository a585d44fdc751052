import { ENTRY_TYPES, transactionInput } from '@gablebook/rules/inputs/books.js';
import { checkDateRange } from '@gablebook/rules/inputs/date-range.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { centsOut, dateOut, idOut, listQuery, pageOut } from '../../http/shapes.js';
import { addEntry } from './entries.js';
import { entryFilters } from './filters.js';
import { getEntry, listEntries } from './queries.js';

export const transactionOut = z
  .object({
    id: idOut,
    ownerId: idOut,
    type: z.enum(ENTRY_TYPES),
    category: z.string(),
    amountCents: centsOut,
    date: dateOut,
    note: z.string().nullable(),
    propertyId: idOut.nullable(),
    propertyName: z.string().nullable(),
    receiptId: idOut.nullable(),
    receiptUrl: z.string().nullable(),
    paymentId: idOut.nullable(),
    leaseId: idOut.nullable(),
    unitLabel: z.string().nullable(),
    tenantNames: z.string().nullable(),
    workOrderId: idOut.nullable(),
  })
  .meta({ id: 'Transaction' });

const totalsOut = z.object({
  incomeCents: centsOut,
  expenseCents: centsOut,
  netCents: centsOut,
  belowNet: z.array(z.object({ category: z.string(), amountCents: centsOut })),
  entryCount: z.int(),
});

export const bookRoutes = [
  route('GET /transactions', {
    summary: 'List income and expenses, latest first. The first page has the totals of all pages',
    access: 'landlord',
    query: listQuery(entryFilters).superRefine(checkDateRange),
    answer: pageOut(transactionOut).extend({ totals: totalsOut.nullable() }),
    run: (ctx, { query }) => listEntries(ctx, query),
  }),
  route('POST /transactions', {
    summary: 'Add income or an expense',
    access: 'landlord',
    body: transactionInput,
    status: 201,
    answer: transactionOut,
    run: (ctx, { body }) => addEntry(ctx, body),
  }),
  route('GET /transactions/:id', {
    summary: 'Read an entry',
    access: 'landlord',
    answer: transactionOut,
    run: (ctx, { params }) => getEntry(ctx, params.id),
  }),
];
