import * as z from 'zod';
import { CATEGORIES_BY_TYPE } from '../categories.js';
import { anyText, cents, date, id, oneOf, optional } from './fields.js';

export const ENTRY_TYPES = Object.keys(CATEGORIES_BY_TYPE);

/** The `propertyId` filter value that selects the entries without a property. */
export const NO_PROPERTY = 'none';

export const transactionFields = z.object({
  type: oneOf(ENTRY_TYPES),
  category: oneOf(Object.values(CATEGORIES_BY_TYPE).flat(), 'Choose a category.'),
  amountCents: cents(),
  date: date(),
  propertyId: optional(id()),
  receiptId: optional(id()),
  note: optional(anyText()),
});

export const transactionInput = transactionFields.refine(
  ({ type, category }) => CATEGORIES_BY_TYPE[type].includes(category),
  { path: ['category'], error: ({ input }) => `Choose an ${input.type} category.` },
);
