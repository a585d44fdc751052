// A ledger is one lease's whole money history, in memory:
//   {lease, today, now, charges, payments, depositEntries, autopay, isRenewed}
// Each charge carries its `allocations` (each with its `payment`) and its `credits`.
// Actions change it there, and `saveLedgers` writes whatever differs from `stored`.
import { groupBy, indexById } from '@gablebook/rules/lists.js';
import { empty, identifier, sql } from '../../db/sql.js';

export const emptyLedger = (lease, now) => ({
  lease,
  today: lease.today,
  now,
  charges: [],
  payments: [],
  depositEntries: [],
  autopay: null,
  isRenewed: false,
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
  const renewed = indexById(
    await db.all(sql`
      select previous_lease_id as id from leases
      where previous_lease_id = any(${ids}) and activated_on is not null`),
  );
  return leases.map((lease) => {
    const own = Object.entries(tables).map(([name, rows]) => [name, rows.get(lease.id) ?? []]);
    return {
      ...emptyLedger(lease, now),
      ...linkRows(Object.fromEntries(own)),
      isRenewed: renewed.has(lease.id),
    };
  });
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
