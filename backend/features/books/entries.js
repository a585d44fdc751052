import { randomUUID } from 'node:crypto';
import { transactionInput } from '@gablebook/rules/inputs/books.js';
import { lockLandlord } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { checked, refused } from '../../http/refusals.js';
import { attachFiles, detachFiles } from '../media/attachments.js';
import { getProperty } from '../properties/properties.js';
import { getEntry } from './queries.js';

export async function addEntry(ctx, input) {
  const id = randomUUID();
  await lockLandlord(ctx.db, ctx.user.id);
  await linkPropertyAndReceipt(ctx, id, input);
  await ctx.db.insert('transactions', { ...input, id, ownerId: ctx.user.id, createdAt: ctx.now });
  return getEntry(ctx, id);
}

/** Inserts validated `expenses` for the signed-in landlord, whose lock the caller holds. */
export const insertExpenses = ({ db, now, user }, expenses) =>
  db.insertMany(
    'transactions',
    expenses.map((expense) => ({ ...expense, type: 'expense', ownerId: user.id, createdAt: now })),
  );

export async function changeEntry(ctx, id, changes) {
  const entry = await lockManualEntry(ctx, id);
  if (entry.workOrderId) checkWorkOrderExpense(entry, changes);
  await linkPropertyAndReceipt(ctx, id, checked(transactionInput, { ...entry, ...changes }));
  await ctx.db.update('transactions', id, changes);
  return getEntry(ctx, id);
}

/** Returns the deleted entry. */
export async function deleteEntry(ctx, id) {
  const entry = await lockManualEntry(ctx, id);
  await ctx.db.run(sql`delete from transactions where id = ${id}`);
  await detachFiles(ctx, id);
  return entry;
}

async function lockManualEntry(ctx, id) {
  await lockLandlord(ctx.db, ctx.user.id);
  const entry = await getEntry(ctx, id);
  if (entry.paymentId) {
    throw refused(
      'booked_by_payment',
      "A payment booked this entry. Correct the payment on the lease's ledger instead.",
    );
  }
  return entry;
}

/** A work order's expense is also its cost line, so it stays an expense of the order's property. */
function checkWorkOrderExpense(entry, { type = entry.type, propertyId = entry.propertyId }) {
  if (type !== entry.type)
    throw refused('work_order_expense', "A work order's cost is always an expense.", 'type');
  if (propertyId !== entry.propertyId) {
    throw refused(
      'work_order_expense',
      "This expense stays with its work order's property.",
      'propertyId',
    );
  }
}

async function linkPropertyAndReceipt(ctx, id, { propertyId, receiptId }) {
  if (propertyId) await getProperty(ctx, propertyId, { includeArchived: true });
  await attachFiles(ctx, {
    holderId: id,
    fileIds: [receiptId],
    audienceIds: [ctx.user.id],
    field: 'receiptId',
  });
}
