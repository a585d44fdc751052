import { END_OF_TIME } from '@gablebook/rules/calendar.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { sumCents } from '@gablebook/rules/money.js';
import { sql } from '../../db/sql.js';
import { getHeldDepositCents } from './held-deposits.js';

/** Returns the deposit held by `lease`, and what is open on it and on the leases that it renewed. */
export async function getSettlementPreview(ctx, lease) {
  const openCharges = await ctx.db.all(sql`
    select c.id as charge_id, c.lease_id, c.kind, c.due_on, c.period_start, c.note, c.pending_cents,
      c.amount_cents - c.paid_cents - c.credited_cents as amount_cents
    from leases l join charges c on c.owner_id = l.owner_id and c.lease_id = l.id
    where l.tenancy_id = ${lease.tenancyId} and l.start_on <= ${lease.startOn} and c.status = 'open'
    order by c.seq`);
  return {
    heldCents: await getHeldDepositCents(ctx, lease),
    pendingCents: sumCents(openCharges, 'pendingCents'),
    openItems: openCharges.filter(({ kind }) => kind !== 'deposit'),
  };
}

/**
 * Returns the settlements of `lease`, oldest first. The deposit entries and the payments of one
 * settlement are written by one request, so they have the same `created_at`.
 */
export async function listSettlements({ db }, lease) {
  const settlements = await db.all(sql`
    select lease_id, created_at, entered_on as settled_on, -sum(amount_cents) as held_cents,
      coalesce(-sum(amount_cents) filter (where kind = 'applied'), 0) as applied_cents,
      coalesce(-sum(amount_cents) filter (where kind = 'returned'), 0) as returned_cents,
      bool_or(next_kind is not distinct from 'settlement_undone') as is_undone
    from (
      select *, lead(kind) over (order by seq) as next_kind
      from deposit_entries where lease_id = ${lease.id}
    ) entries
    where kind in ('applied', 'returned')
    group by lease_id, created_at, entered_on
    order by min(seq)`);
  if (settlements.length === 0) return [];

  const itemsByCreatedAt = groupBy(await listAppliedItems(db, lease), (item) => item.createdAt);
  return settlements.map((settlement) => {
    const items = itemsByCreatedAt.get(settlement.createdAt) ?? [];
    return { ...settlement, items, paymentIds: items.map(({ paymentId }) => paymentId) };
  });
}

const listAppliedItems = (db, lease) =>
  db.all(sql`
    select p.id as payment_id, p.created_at, c.id as charge_id, c.lease_id, c.kind, c.due_on,
      c.period_start, c.note, sum(a.amount_cents) as amount_cents
    from leases l
    join payments p on p.lease_id = l.id and p.from_deposit
    join allocations a on a.lease_id = l.id and a.payment_id = p.id
    join charges c on c.id = a.charge_id
    where l.tenancy_id = ${lease.tenancyId}
    group by p.id, c.id
    order by c.due_on, c.seq`);

/** Returns the landlord's ended, unrenewed leases that still hold a deposit, oldest end first. */
export const listUnsettledDeposits = ({ db, user }) =>
  db.all(sql`
    select l.id, l.end_on, l.tenant_names, d.cents as held_cents,
      p.name as property_name, u.label as unit_label
    from deposit_stretches d
    join leases l on l.id = d.lease_id and l.status = 'ended'
    join properties p on p.id = l.property_id
    join units u on u.id = l.unit_id
    where d.owner_id = ${user.id} and d.until_on = ${END_OF_TIME}
    order by l.end_on, l.seq`);
