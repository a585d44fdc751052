import { sql } from './sql.js';

/**
 * Every write to a landlord's money or leases takes this first, and holds it until the commit.
 * One lock per landlord can't deadlock, where row locks taken in varying order did.
 */
export const lockLandlord = (db, ownerId) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${ownerId}, 0))`);

/** Locks every landlord of the tenant `tenantId`, in id order so that two callers cannot deadlock. */
export async function lockTenantLandlords(db, tenantId) {
  const rows = await db.all(sql`
    select distinct l.owner_id from lease_tenants t join leases l on l.id = t.lease_id
    where t.user_id = ${tenantId} order by l.owner_id`);
  for (const { ownerId } of rows) await lockLandlord(db, ownerId);
}
