import { sql } from './sql.js';

/**
 * Every write to a landlord's money or leases takes this first, and holds it until the commit.
 * One lock per landlord can't deadlock, where row locks taken in varying order did.
 */
export const lockLandlord = (db, ownerId) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${ownerId}, 0))`);
