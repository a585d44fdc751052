import { heldDepositStretches } from '@gablebook/rules/ledger/deposit.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { sumCents } from '@gablebook/rules/money.js';
import { sql } from '../../db/sql.js';
import { placeOf } from './rows.js';

/** Every dated change to the deposits of some tenancies: payments, returns and settlements. */
const depositMovements = ({ db }, tenancyIds) =>
  db.all(sql`
    select l.tenancy_id, l.id as lease_id, moved.*
    from leases l, lateral (
      select entered_on as "on", amount_cents as cents from deposit_entries where lease_id = l.id
      union all
      select date, amount_cents from transactions
      where lease_id = l.id and category = 'security_deposit' and payment_id is not null
    ) moved
    where l.tenancy_id = any(${tenancyIds})`);

export async function rebuildHeldDeposits(ctx, tenancyIds) {
  if (tenancyIds.length === 0) return;
  const { db } = ctx;
  const leases = await db.all(sql`
    select id, owner_id, property_id, unit_id, tenancy_id, start_on from leases
    where tenancy_id = any(${tenancyIds}) and activated_on is not null order by start_on`);
  const byTenancy = (row) => row.tenancyId;
  const movements = groupBy(await depositMovements(ctx, tenancyIds), byTenancy);
  const rows = [...groupBy(leases, byTenancy)]
    .flatMap(([tenancyId, chain]) => heldDepositStretches(chain, movements.get(tenancyId) ?? []))
    .map(({ lease, ...held }) => ({ ...held, ...placeOf({ lease }) }));
  await db.run(
    sql`delete from deposit_stretches where lease_id = any(${leases.map(({ id }) => id)})`,
  );
  await db.insertMany('depositStretches', rows);
}

/** Returns the cents that each of `leases` holds on its `today`, in order. */
export async function listHeldDeposits({ db }, leases) {
  const stretches = await db.all(
    sql`select * from deposit_stretches where lease_id = any(${leases.map(({ id }) => id)})`,
  );
  return leases.map(({ id, today }) => {
    const isCurrent = ({ leaseId, fromOn, untilOn }) =>
      leaseId === id && fromOn <= today && untilOn > today;
    return stretches.find(isCurrent)?.cents ?? 0;
  });
}

export async function getHeldDepositCents(ctx, lease) {
  const [heldCents] = await listHeldDeposits(ctx, [lease]);
  return heldCents;
}

/** What a tenancy's earlier leases hold or have charged, which a renewal does not charge again. */
export async function depositCarriedOver(ctx, { tenancyId }) {
  const { unpaid } = await ctx.db.first(sql`
    select coalesce(sum(c.amount_cents - c.paid_cents - c.credited_cents), 0) as unpaid
    from leases l join charges c on c.lease_id = l.id
    where l.tenancy_id = ${tenancyId} and c.kind = 'deposit' and c.status = 'open'`);
  return Math.max(0, sumCents(await depositMovements(ctx, [tenancyId]), 'cents') + unpaid);
}
