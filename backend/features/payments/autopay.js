// Turns autopay on and off. The debits themselves are made by the ledger's `catchUp`.
import { randomUUID } from 'node:crypto';
import { laterOf, plusDays } from '@gablebook/rules/calendar.js';
import { matching, sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { assertNoPendingDeletion } from '../accounts/users.js';
import { leasesWithIds, lockLease } from '../leases/queries.js';
import { catchUpLedgers, changeLedger } from '../ledger/change.js';
import { findAutopay, getAutopayState } from './autopay-state.js';
import { requirePaymentMethod } from './online.js';

export async function setAutopay(ctx, leaseId, { active, paymentMethodRef }) {
  const lease = await lockLease(ctx, leaseId);
  const current = await findAutopay(ctx, lease);
  if (current?.active && current.tenantId !== ctx.user.id) {
    const { name } = lease.tenants.find(({ userId }) => userId === current.tenantId);
    throw refused('autopay_taken', `${name} has autopay on, and only they can change it.`);
  }
  if (active)
    await enableAutopay(
      ctx,
      lease,
      paymentMethodRef ?? (await findPreviousMethodRef(ctx, current)),
    );
  else if (current?.active) await saveAutopay(ctx, lease, { ...current, active: false });
  return getAutopayState(ctx, lease);
}

/** Returns the method that `autopay` last used, if the signed-in user still has it saved. */
async function findPreviousMethodRef({ db, user }, autopay) {
  const method = await db.first(sql`
    select ref from payment_methods
    where user_id = ${user.id} and ref = ${autopay?.paymentMethodRef ?? null}`);
  return method?.ref;
}

async function enableAutopay(ctx, lease, paymentMethodRef) {
  if (lease.status !== 'active') {
    throw refused('lease_not_active', 'Autopay needs a lease that is signed and has not ended.');
  }
  await assertNoPendingDeletion(ctx);
  const { method, label } = await requirePaymentMethod(ctx, lease, paymentMethodRef);
  await saveAutopay(ctx, lease, {
    leaseId: lease.id,
    tenantId: ctx.user.id,
    paymentMethodRef,
    method,
    methodLabel: label,
    active: true,
  });
}

/** `fromOn` is tomorrow at the earliest, so changing autopay never causes an immediate debit. */
function saveAutopay(ctx, lease, autopay) {
  const tomorrow = plusDays(lease.today, 1);
  return changeLedger(ctx, lease, (ledger) => {
    const { id = randomUUID(), fromOn = tomorrow } = ledger.autopay ?? {};
    ledger.autopay = { ...autopay, id, fromOn: laterOf(fromOn, tomorrow) };
  });
}

/**
 * Turns off every autopay that matches `filters`, such as `{tenantId, paymentMethodRef}`. The
 * caller holds the lock of each affected landlord.
 */
export async function disableAutopays(ctx, filters) {
  const rows = await ctx.db.all(sql`
    update autopays a set active = false where active ${matching('a', filters)} returning lease_id`);
  const leaseIds = rows.map(({ leaseId }) => leaseId);
  await catchUpLedgers(ctx, await leasesWithIds(ctx, leaseIds));
}

/** Moves autopay to `renewal` from its previous lease, unless `renewal` has its own setting. */
export async function transferAutopay(ctx, renewal) {
  const autopay = await findAutopay(ctx, renewal);
  await disableAutopays(ctx, { leaseId: renewal.previousLeaseId });
  if (!autopay?.active) return;
  const row = { ...autopay, id: randomUUID() };
  await ctx.db.insertMany('autopays', [row], sql`on conflict (lease_id) do nothing`);
  await catchUpLedgers(ctx, [renewal]);
}
