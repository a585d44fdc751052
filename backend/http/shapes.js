// Pieces of the schemas of answers and queries. An answer holds only what its schema names.
import { anyLine, cents, optional } from '@gablebook/rules/inputs/fields.js';
import { LIMITS } from '@gablebook/rules/limits.js';
import { MAX_CENTS } from '@gablebook/rules/money.js';
import * as z from 'zod';

export const idOut = z.string().meta({ format: 'uuid' });
export const dateOut = z.string().meta({ format: 'date' });
export const instantOut = z.string().meta({ format: 'date-time' });
export const centsOut = z.int();

export const errorOut = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

export const pageOut = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

const PAGE_SIZE = `Ask for 1 to ${LIMITS.pageSize} items.`;

/** A query string of optional filters, where a blank one counts as not given. */
export const filterQuery = (filters) =>
  z.object(
    Object.fromEntries(Object.entries(filters).map(([name, field]) => [name, optional(field)])),
  );

export const listQuery = (filters = {}) =>
  filterQuery({ ...filters, cursor: anyLine(2000) }).extend({
    limit: z.coerce
      .number(PAGE_SIZE)
      .int(PAGE_SIZE)
      .min(1, PAGE_SIZE)
      .max(LIMITS.pageSize, PAGE_SIZE)
      .default(50),
  });

export const queryFlag = () => z.stringbool('Use true or false.');

/** Parses a query parameter as a number, and validates it with `field`. */
export const queryNumber = (field) => z.coerce.number('Use a number.').pipe(field);

/** Negative amounts are allowed, since a returned payment books negative income. */
export const queryCents = () => queryNumber(cents(-MAX_CENTS));
