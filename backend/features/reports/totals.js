import { sumCents } from '@gablebook/rules/money.js';

/** Returns an object with the sum over `rows` of each of `fields`. */
export const sumFields = (rows, fields) =>
  Object.fromEntries(fields.map((field) => [field, sumCents(rows, field)]));
