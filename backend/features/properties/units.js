import { lockLandlord } from '../../db/locks.js';
import { pageOf } from '../../db/pages.js';
import { matching, propertyToday, sql } from '../../db/sql.js';
import { found, refused } from '../../http/refusals.js';
import { getProperty } from './properties.js';

// Occupancy is read from the lease's dates, so it is right the moment the day turns.
const ownUnits = ({ user, now }) => sql`
  select u.*, p.name as property_name, ${propertyToday(now)} as today,
    l.id as lease_id, l.tenant_names,
    case when l.id is not null then 'occupied' when u.is_listed then 'listed' else 'vacant' end as status
  from units u
  join properties p on p.id = u.property_id and p.owner_id = ${user.id}
  left join leases l on l.unit_id = u.id and l.status in ('active', 'ended')
    and ${propertyToday(now)} between l.start_on and l.last_day
  where u.archived_on is null`;

export const getUnit = async (ctx, id) =>
  found(await ctx.db.first(sql`${ownUnits(ctx)} and u.id = ${id}`), 'unit');

export function listUnits(ctx, { limit, cursor, ...filters }) {
  const query = sql`select * from (${ownUnits(ctx)}) u where true ${matching('u', filters)}`;
  const order = { keys: { propertyName: 'text', label: 'text', id: 'uuid' } };
  return pageOf(ctx.db, query, order, { limit, cursor });
}

export async function addUnit(ctx, input) {
  await lockLandlord(ctx.db, ctx.user.id);
  await getProperty(ctx, input.propertyId);
  const row = { ...input, ownerId: ctx.user.id, createdAt: ctx.now };
  const { id } = await ctx.db.insert('units', row).catch(explainTakenLabel);
  return getUnit(ctx, id);
}

export async function changeUnit(ctx, id, changes) {
  await lockLandlord(ctx.db, ctx.user.id);
  await getUnit(ctx, id);
  await ctx.db.update('units', id, changes).catch(explainTakenLabel);
  return getUnit(ctx, id);
}

function explainTakenLabel(error) {
  if (error.constraint !== 'units_label_taken') throw error;
  throw refused('label_taken', 'This property already has a unit with that label.', 'label');
}
