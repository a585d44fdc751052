import { findState } from '@gablebook/rules/states.js';
import { lockLandlord } from '../../db/locks.js';
import { pageOf } from '../../db/pages.js';
import { empty, matching, propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';

const ownProperties = ({ user, now }, { includeArchived } = {}) => sql`
  select p.*, ${propertyToday(now)} as today,
    (select count(*) from units where property_id = p.id and archived_on is null) as unit_count,
    (select count(*) from leases l
      where l.property_id = p.id and l.status in ('active', 'ended')
        and ${propertyToday(now)} between l.start_on and l.last_day) as occupied_count
  from properties p
  where p.owner_id = ${user.id} ${includeArchived ? empty : sql`and p.archived_on is null`}`;

/** An archived property is found only with `includeArchived`, as the books and reports need. */
export const getProperty = async (ctx, id, options) =>
  found(await ctx.db.first(sql`${ownProperties(ctx, options)} and p.id = ${id}`), 'property');

export function listProperties(ctx, { limit, cursor, includeArchived, ...filters }) {
  const query = sql`${ownProperties(ctx, { includeArchived })} ${matching('p', filters)}`;
  return pageOf(ctx.db, query, { keys: { name: 'text', id: 'uuid' } }, { limit, cursor });
}

export async function addProperty(ctx, input) {
  const { id } = await ctx.db.insert('properties', {
    ...input,
    timeZone: input.timeZone ?? findState(input.state).timeZone,
    ownerId: ctx.user.id,
    createdAt: ctx.now,
  });
  return getProperty(ctx, id);
}

export async function changeProperty(ctx, id, changes) {
  await lockLandlord(ctx.db, ctx.user.id);
  const property = await getProperty(ctx, id);
  const hasMoved = changes.state && changes.state !== property.state;
  const timeZone = changes.timeZone ?? (hasMoved ? findState(changes.state).timeZone : undefined);
  await ctx.db.update('properties', id, { ...changes, timeZone });
  return getProperty(ctx, id);
}
