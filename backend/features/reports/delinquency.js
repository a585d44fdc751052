import { earlierOf } from '@gablebook/rules/calendar.js';
import { indexById } from '@gablebook/rules/lists.js';
import { empty, prepareStatement, sql } from '../../db/sql.js';
import { groupByAsOfDate, loadScope, resolveFilters } from './scope.js';
import { DELINQUENCY_AMOUNTS } from './shapes.js';
import { sumFields } from './totals.js';
import { selectUnpaidCharges } from './unpaid-charges.js';

/** Needs no snapshot: all figures of a lease come from one statement. */
export async function getDelinquency(ctx, query) {
  const scope = await loadScope(ctx, query.propertyId);
  const filters = resolveFilters(scope, query);
  const asOf = earlierOf(filters.to, scope.today);

  const rows = [];
  for (const [date, properties] of groupByAsOfDate(scope.properties, asOf)) {
    const propertiesById = indexById(properties);
    for (const row of await listOverdueLeases(ctx, { ...filters, asOf: date })) {
      const property = propertiesById.get(row.propertyId);
      if (!property) continue;
      row.propertyName = property.name;
      rows.push(row);
    }
  }
  rows.sort(compareDebts);
  return { ...filters, asOf, rows, totals: sumFields(rows, DELINQUENCY_AMOUNTS) };
}

const compareDebts = (a, b) => b.totalCents - a.totalCents || (a.leaseId < b.leaseId ? -1 : 1);

const sumWhere = (condition) => sql`coalesce(sum(cents) filter (where ${condition}), 0)`;

const DEBT_COLUMNS = sql`
  max(days_late) as days_late,
  sum(cents) as total_cents,
  ${sumWhere(sql`days_late <= 30`)} as days_1_to_30_cents,
  ${sumWhere(sql`days_late between 31 and 60`)} as days_31_to_60_cents,
  ${sumWhere(sql`days_late between 61 and 90`)} as days_61_to_90_cents,
  ${sumWhere(sql`days_late > 90`)} as over_90_cents,
  ${sumWhere(sql`kind = 'rent'`)} as rent_cents,
  ${sumWhere(sql`kind = 'late_fee'`)} as late_fee_cents,
  ${sumWhere(sql`kind in ('deposit', 'other')`)} as other_cents`;

// `limit 1` keeps each lateral subquery an index lookup, which the planner cannot turn into a join.
const listOverdueLeases = ({ db, user }, { propertyId, from, asOf }) =>
  db.all(
    prepareStatement(sql`
      select debt.*, l.property_id, l.unit_id, l.tenant_names,
        last_payment.paid_on as last_payment_on, last_payment.amount_cents as last_payment_cents,
        (select label from units where id = l.unit_id) as unit_label,
        l.last_day < ${asOf} and (
          select true from leases
          where tenancy_id = l.tenancy_id and activated_on is not null and last_day >= ${asOf} limit 1
        ) is null as is_former_tenant,
        (
          select coalesce(sum(amount_cents), 0) from payments
          where lease_id = debt.lease_id and status = 'pending' and paid_on <= ${asOf}
        ) as pending_cents
      from (
        select lease_id, ${DEBT_COLUMNS}
        from (${selectUnpaidCharges(user.id, { propertyId, asOf })}) unpaid,
          lateral (select ${asOf}::date - due_on as days_late) age
        where due_on < ${asOf} ${from ? sql`and due_on >= ${from}` : empty}
        group by lease_id
      ) debt
      cross join lateral (
        select property_id, unit_id, tenancy_id, tenant_names, last_day
        from leases where id = debt.lease_id limit 1
      ) l
      left join lateral (
        select paid_on, amount_cents from payments
        where lease_id = debt.lease_id and status in ('succeeded', 'refunded')
          and paid_on <= ${asOf} and (ended_on is null or ended_on > ${asOf})
        order by paid_on desc, seq desc limit 1
      ) last_payment on true`),
  );
