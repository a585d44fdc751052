import { dateIn, earlierOf, laterOf } from '@gablebook/rules/calendar.js';
import { dateRangeInput } from '@gablebook/rules/inputs/date-range.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { matching, prepareStatement, sql } from '../../db/sql.js';
import { checked, found } from '../../http/refusals.js';

/**
 * Returns the properties that a report covers, in name order and with archived ones included. Each
 * has its local `today`, and the scope's `today` is the latest of them.
 */
export async function loadScope({ db, now, user }, propertyId) {
  const properties = await db.all(
    prepareStatement(sql`
      select id, name, time_zone, archived_on from properties p
      where owner_id = ${user.id} ${matching('p', { id: propertyId })} order by name, id`),
  );
  const todayByTimeZone = {};
  for (const property of properties) {
    todayByTimeZone[property.timeZone] ??= dateIn(property.timeZone, now);
    property.today = todayByTimeZone[property.timeZone];
  }
  return {
    properties,
    propertyName: propertyId ? found(properties[0], 'property').name : null,
    today: Object.values(todayByTimeZone).sort().at(-1) ?? dateIn('UTC', now),
  };
}

/** Returns the fields that every report starts with: its filters, with `to` defaulted to today. */
export function resolveFilters({ today, propertyName }, { from = null, to, propertyId = null }) {
  const range = { from, to: to ?? laterOf(today, from ?? today) };
  // The query schema can check the range's length only when both ends are given.
  if (from && !to) checked(dateRangeInput, range);
  return { ...range, today, propertyId, propertyName };
}

/** Maps each as-of date to its properties. Dates differ only while midnight is crossing time zones. */
export const groupByAsOfDate = (properties, to) =>
  groupBy(properties, (property) => earlierOf(to, property.today));
