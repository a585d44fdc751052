import { matching, raw, sql } from '../../db/sql.js';

// A literal, because the planner must match it to the partial indexes on `unpaid_stretches`.
const SHORT_STRETCH_DAYS = raw('31');

/** Returns the query for each charge that was due by `asOf` and had `cents` unpaid on that day. */
export function selectUnpaidCharges(ownerId, { propertyId, asOf }) {
  const selectStretches = (condition) => sql`
    select unit_id, lease_id, kind, due_on, cents from unpaid_stretches s
    where owner_id = ${ownerId} ${matching('s', { propertyId })}
      and from_on <= ${asOf} and until_on > ${asOf} and ${condition}`;
  return sql`
    ${selectStretches(sql`until_on - from_on > ${SHORT_STRETCH_DAYS}`)}
    union all
    ${selectStretches(sql`until_on - from_on <= ${SHORT_STRETCH_DAYS} and until_on <= ${asOf}::date + ${SHORT_STRETCH_DAYS}`)}`;
}
