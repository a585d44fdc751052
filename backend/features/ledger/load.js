// A ledger is one lease's whole money history, in memory:
//   {lease, today, now, charges, payments, depositEntries, autopay, tenancyLastDay, otherLeasesDepositCents}
// Each charge carries its `allocations` (each with its `payment`) and its `credits`.
// Actions change it there, and `saveLedgers` writes whatever differs from `stored`.
import { groupBy, indexById } from '@gablebook/rules/lists.js';
import { lastDayOf } from '@gablebook/rules/rent-schedule.js';
import { empty, identifier, sql } from '../../db/sql.js';

export const createEmptyLedger = (lease, now) => ({
  lease,
  today: lease.today,
  now,
  charges: [],
  payments: [],
  depositEntries: [],
  autopay: null,
  tenancyLastDay: lastDayOf(lease),
  otherLeasesDepositCents: 0,
  stored: new Map(),
});

/** Loads any number of ledgers with a fixed number of queries. */
export async function loadLedgers({ db, now }, leases) {
  const ids = leases.map(({ id }) => id);
  const rowsOf = async (table, order = sql`order by seq`) => {
    const rows = await db.all(
      sql`select * from ${identifier(table)} where lease_id = any(${ids}) ${order}`,
    );
    return groupBy(rows, (row) => row.leaseId);
  };
  const tables = {
    charges: await rowsOf('charges'),
    payments: await rowsOf('payments'),
    allocations: await rowsOf('allocations', empty),
    credits: await rowsOf('credits'),
    depositEntries: await rowsOf('depositEntries'),
    autopays: await rowsOf('autopays', empty),
  };
  const tenancyFacts = await loadTenancyFacts(db, ids);
  return leases.map((lease) => {
    const own = Object.entries(tables).map(([name, rows]) => [name, rows.get(lease.id) ?? []]);
    return {
      ...createEmptyLedger(lease, now),
      ...linkRows(Object.fromEntries(own)),
      ...tenancyFacts.get(lease.id),
    };
  });
}

/**
 * Returns a map from lease id to what its ledger needs from the other leases of its renewal chain.
 * `otherLeasesDepositCents` is the deposit that they hold, plus the deposit unpaid on earlier ones.
 */
async function loadTenancyFacts(db, leaseIds) {
  const rows = await db.all(sql`
    select l.id, greatest(l.last_day, max(other.last_day)) as tenancy_last_day,
      sum(entries.cents + deposits.cents) as other_leases_deposit_cents
    from leases l
    join leases other
      on other.tenancy_id = l.tenancy_id and other.id <> l.id and other.activated_on is not null,
    lateral (
      select coalesce(sum(amount_cents), 0) as cents from deposit_entries where lease_id = other.id
    ) entries,
    lateral (
      select coalesce(sum(
        case when other.start_on < l.start_on then amount_cents - credited_cents else paid_cents end
      ), 0) as cents
      from charges where lease_id = other.id and kind = 'deposit' and status <> 'void'
    ) deposits
    where l.id = any(${leaseIds})
    group by l.id`);
  return new Map(rows.map(({ id, ...facts }) => [id, facts]));
}

function linkRows(rows) {
  const payments = indexById(rows.payments.map((payment) => ({ ...payment })));
  const charges = indexById(
    rows.charges.map((charge) => ({ ...charge, allocations: [], credits: [] })),
  );
  for (const credit of rows.credits) charges.get(credit.chargeId).credits.push(credit);
  for (const allocation of rows.allocations) {
    allocation.payment = payments.get(allocation.paymentId);
    charges.get(allocation.chargeId).allocations.push(allocation);
  }
  return {
    charges: [...charges.values()],
    payments: [...payments.values()],
    depositEntries: [...rows.depositEntries],
    autopay: rows.autopays[0] ? { ...rows.autopays[0] } : null,
    stored: indexById(Object.values(rows).flat()),
  };
}
