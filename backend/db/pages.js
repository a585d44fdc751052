import { date, id } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { invalid } from '../http/refusals.js';
import { empty, identifier, join, raw, sql } from './sql.js';

const KEY_TYPES = {
  bigint: z.int(),
  date: date(),
  uuid: id(),
  text: z.string().refine((value) => !value.includes('\0')),
};

export const NEWEST_FIRST = { keys: { seq: 'bigint' }, descending: true };

/**
 * One page of `query`, as `{items, nextCursor}`. `order.keys` names output columns, with their SQL
 * types, that together are unique. The cursor is the last row's keys, so a deep page is no slower.
 */
export async function pageOf(db, query, order, { limit, cursor }) {
  const fields = Object.keys(order.keys);
  const direction = raw(order.descending ? 'desc' : 'asc');
  const rows = await db.all(sql`
    select * from (${query}) as listed
    ${cursor ? after(cursor, order) : empty}
    order by ${join(fields.map((field) => sql`${identifier(field)} ${direction}`))}
    limit ${limit + 1}`);
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const keys = fields.map((field) => items.at(-1)[field]);
  return { items, nextCursor: Buffer.from(JSON.stringify(keys)).toString('base64url') };
}

function after(cursor, { keys, descending }) {
  const types = Object.values(keys);
  const values = readCursor(cursor, types).map(
    (value, index) => sql`${value}::${raw(types[index])}`,
  );
  const columns = join(Object.keys(keys).map(identifier));
  return sql`where (${columns}) ${raw(descending ? '<' : '>')} (${join(values)})`;
}

function readCursor(cursor, types) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(types.map((type) => KEY_TYPES[type])).parse(keys);
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the page before.' });
  }
}
