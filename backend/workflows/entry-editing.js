// An entry may also be a work order's cost line, so editing one spans both features.
import { transactionFields } from '@gablebook/rules/inputs/books.js';
import { changeEntry, deleteEntry } from '../features/books/entries.js';
import { transactionOut } from '../features/books/routes.js';
import { recordExpenseEvent } from '../features/work-orders/costs.js';
import { route } from '../http/routes.js';

export const entryEditingRoutes = [
  route('PATCH /transactions/:id', {
    summary: 'Change an entry that no payment booked',
    access: 'landlord',
    body: transactionFields.partial(),
    answer: transactionOut,
    async run(ctx, { params, body }) {
      const entry = await changeEntry(ctx, params.id, body);
      if (Object.keys(body).length > 0) await recordExpenseEvent(ctx, 'cost_changed', entry);
      return entry;
    },
  }),
  route('DELETE /transactions/:id', {
    summary: 'Delete an entry that no payment booked',
    access: 'landlord',
    async run(ctx, { params }) {
      const entry = await deleteEntry(ctx, params.id);
      await recordExpenseEvent(ctx, 'cost_removed', entry);
    },
  }),
];
