import { pageOf } from '../../db/pages.js';
import { empty, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';
import { buildEntryConditions } from './filters.js';
import { getEntryTotals } from './totals.js';

const LATEST_FIRST = { keys: { date: 'date', seq: 'bigint' }, descending: true };
const MAX_RARE_MATCH_COUNT = 200;

/** Returns the unordered query for the user's entries, aliased `t`, under `conditions` from `buildEntryConditions`. */
export const selectEntries = (ctx, conditions = empty) => sql`
  select t.*, p.name as property_name, u.label as unit_label, l.tenant_names
  from transactions t
  left join properties p on p.id = t.property_id
  left join leases l on l.id = t.lease_id
  left join units u on u.id = l.unit_id
  where t.owner_id = ${ctx.user.id} ${conditions}`;

const addReceiptUrl = (entry) => ({ ...entry, receiptUrl: fileUrl(entry.receiptId) });

export const getEntry = async (ctx, id) =>
  addReceiptUrl(found(await ctx.db.first(sql`${selectEntries(ctx)} and t.id = ${id}`), 'entry'));

/** Returns one page of entries. `totals` covers all pages, and is null after the first. */
export async function listEntries(ctx, { limit, cursor, ...filters }) {
  const conditions = await buildEntryConditions(ctx, filters);
  const totals = cursor ? null : await getEntryTotals(ctx, filters, conditions);
  // Without a match, the page query would scan all of the user's entries.
  if (totals?.entryCount === 0) return { items: [], nextCursor: null, totals };
  // `offset 0` makes PostgreSQL filter before it sorts. Walking the date index for a rare match is slower.
  const isRareMatch = filters.search && totals?.entryCount <= MAX_RARE_MATCH_COUNT;
  const query = sql`${selectEntries(ctx, conditions)} ${isRareMatch ? sql`offset 0` : empty}`;
  const page = await pageOf(ctx.db, query, LATEST_FIRST, { limit, cursor });
  return { ...page, items: page.items.map(addReceiptUrl), totals };
}
