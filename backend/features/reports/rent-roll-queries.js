// Each query reads one index range, and rent-roll.js joins the results by unit. No query plan can
// then become quadratic, whatever the table statistics say about the landlord's size.
import { ENDS_SOON_DAYS } from '@gablebook/rules/reports/rent-roll.js';
import { matching, prepareStatement, sql } from '../../db/sql.js';
import { selectUnpaidCharges } from './unpaid-charges.js';

export async function loadRentRollFacts({ db, user }, { propertyId, from, asOf }) {
  const fetchRows = (query) => db.all(prepareStatement(query));
  const isInScope = sql`t.owner_id = ${user.id} ${matching('t', { propertyId })}`;
  const isDueInRange = sql`due_on between ${from} and ${asOf} and void_reason is null`;
  return {
    units: await fetchRows(sql`
      select id, property_id, label, beds, baths, rent_cents, archived_on
      from units t where ${isInScope} order by property_id, label, id`),
    leases: await fetchRows(sql`
      select id, unit_id, tenant_names, start_on, end_on, month_to_month, rent_cents,
        last_day - ${asOf}::date <= ${ENDS_SOON_DAYS} and (
          select count(*) = 0 from leases where previous_lease_id = t.id and activated_on <= ${asOf}
        ) as ends_soon
      from leases t
      where ${isInScope} and status in ('active', 'ended')
        and start_on <= ${asOf} and last_day >= ${asOf}`),
    deposits: await fetchRows(sql`
      select unit_id, lease_id, cents from deposit_stretches t
      where ${isInScope} and from_on <= ${asOf} and until_on > ${asOf}`),
    balances: await fetchRows(sql`
      select unit_id, lease_id, sum(cents) as cents,
        coalesce(sum(cents) filter (where due_on >= ${from}), 0) as in_range_cents
      from (${selectUnpaidCharges(user.id, { propertyId, asOf })}) unpaid
      group by unit_id, lease_id`),
    charges: await fetchRows(sql`
      select unit_id, sum(amount_cents) as cents
      from charges t where ${isInScope} and ${isDueInRange} group by unit_id`),
    credits: await fetchRows(sql`
      select unit_id, (
        select coalesce(sum(amount_cents), 0) from credits
        where lease_id = t.lease_id and charge_id = t.id and credited_on <= ${asOf}
      ) as cents
      from charges t where ${isInScope} and ${isDueInRange} and credited_cents > 0`),
  };
}
