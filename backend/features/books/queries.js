import { pageOf } from '../../db/pages.js';
import { empty, matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';

const ownEntries = ({ user }) => sql`
  select t.*, p.name as property_name, u.label as unit_label, l.tenant_names
  from transactions t
  left join properties p on p.id = t.property_id
  left join leases l on l.id = t.lease_id
  left join units u on u.id = l.unit_id
  where t.owner_id = ${user.id}`;

const present = (entry) => ({ ...entry, receiptUrl: fileUrl(entry.receiptId) });

export const getEntry = async (ctx, id) =>
  present(found(await ctx.db.first(sql`${ownEntries(ctx)} and t.id = ${id}`), 'entry'));

export async function listEntries(ctx, { limit, cursor, from, to, ...filters }) {
  const query = sql`
    ${ownEntries(ctx)} ${matching('t', filters)}
    ${from ? sql`and t.date >= ${from}` : empty} ${to ? sql`and t.date <= ${to}` : empty}`;
  const order = { keys: { date: 'date', seq: 'bigint' }, descending: true };
  const { items, nextCursor } = await pageOf(ctx.db, query, order, { limit, cursor });
  return { items: items.map(present), nextCursor };
}
