// Deleting a property or unit. One with history is archived, so its money stays in the books.
import { lockLandlord } from '../db/locks.js';
import { identifier, sql } from '../db/sql.js';
import { discardUnsignedLease } from '../features/leases/drafts.js';
import { retireUnitListings } from '../features/listings/listings.js';
import { getProperty } from '../features/properties/properties.js';
import { getUnit } from '../features/properties/units.js';
import { refused } from '../http/refusals.js';
import { route } from '../http/routes.js';

const FOREIGN_KEY_VIOLATION = '23503';

async function removeProperty(ctx, id) {
  await lockLandlord(ctx.db, ctx.user.id);
  const { today } = await getProperty(ctx, id);
  const units = await ctx.db.all(
    sql`select id from units where property_id = ${id} and archived_on is null`,
  );
  await removeUnits(
    ctx,
    units.map((unit) => unit.id),
    today,
  );
  await deleteOrArchive(ctx, 'properties', id, today);
}

async function removeUnit(ctx, id) {
  await lockLandlord(ctx.db, ctx.user.id);
  await removeUnits(ctx, [id], (await getUnit(ctx, id)).today);
}

async function removeUnits(ctx, unitIds, today) {
  const leases = await ctx.db.all(sql`
    select l.id, l.activated_on, u.label from leases l join units u on u.id = l.unit_id
    where l.unit_id = any(${unitIds}) and (l.activated_on is null or l.last_day >= ${today})`);
  const active = leases.find(({ activatedOn }) => activatedOn);
  if (active)
    throw refused(
      'active_lease',
      `Unit ${active.label} has an active lease. It can be deleted once that lease has ended.`,
    );
  for (const lease of leases) await discardUnsignedLease(ctx, lease.id);
  await retireUnitListings(ctx, unitIds);
  for (const id of unitIds) await deleteOrArchive(ctx, 'units', id, today);
}

/** The schema knows best what counts as history: any row that still points at this one. */
async function deleteOrArchive({ db }, table, id, today) {
  try {
    await db.attempt(() => db.run(sql`delete from ${identifier(table)} where id = ${id}`));
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    await db.update(table, id, { archivedOn: today });
  }
}

export const propertyRemovalRoutes = [
  route('DELETE /properties/:id', {
    summary: 'Delete a property, or archive it if it has history',
    access: 'landlord',
    run: (ctx, { params }) => removeProperty(ctx, params.id),
  }),
  route('DELETE /units/:id', {
    summary: 'Delete a unit, or archive it if it has history',
    access: 'landlord',
    run: (ctx, { params }) => removeUnit(ctx, params.id),
  }),
];
