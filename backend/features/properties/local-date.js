import { propertyToday, sql } from '../../db/sql.js';

/**
 * Returns the latest current date at any landlord's property, or null without properties. As an index
 * bound it is tighter than `latestToday`, which on the eve of rent day matches every lease.
 */
export async function findLatestLocalDate({ db, now }) {
  const { date } = await db.first(
    sql`select max(${propertyToday(now)}) as date from (select distinct time_zone from properties) p`,
  );
  return date;
}
