import { plusDays } from '@gablebook/rules/calendar.js';
import { sql } from '../../db/sql.js';
import { loadLedgers } from '../ledger/load.js';
import { findNextRentDate } from '../ledger/rents.js';

/**
 * Returns the autopay that applies to each of `leaseIds`. A renewal that has not started and has no
 * setting of its own inherits that of its previous lease, with a null `id`, if that tenant stays.
 */
export const listAutopays = ({ db }, leaseIds) =>
  db.all(sql`
    select distinct on (l.id)
      case when a.lease_id = l.id then a.id end as id,
      l.id as lease_id, a.tenant_id, a.payment_method_ref, a.method, a.method_label, a.active,
      greatest(a.from_on, l.start_on, l.activated_on) as from_on
    from leases l
    join autopays a
      on a.lease_id = any(array[l.id, case when l.awaits_takeover then l.previous_lease_id end])
    join lease_tenants t on t.lease_id = l.id and t.user_id = a.tenant_id
    where l.id = any(${leaseIds})
    order by l.id, a.lease_id = l.id desc`);

export async function findAutopay(ctx, lease) {
  const [autopay] = await listAutopays(ctx, [lease.id]);
  return autopay ?? null;
}

export async function getAutopayState(ctx, lease) {
  const [ledger] = await loadLedgers(ctx, [lease]);
  return toAutopayState(ctx, ledger, await findAutopay(ctx, lease));
}

/** Returns an `autopayOut`. Only the paying tenant sees the payment method. */
export function toAutopayState(ctx, ledger, autopay) {
  const { lease } = ledger;
  const active = Boolean(autopay?.active);
  const payer = active ? lease.tenants.find(({ userId }) => userId === autopay.tenantId) : null;
  const isOwn = payer?.userId === ctx.user.id;
  const fromOn = active ? autopay.fromOn : plusDays(lease.today, 1);
  return {
    id: autopay?.id ?? null,
    leaseId: lease.id,
    active,
    tenantId: payer?.userId ?? null,
    tenantName: payer?.name ?? null,
    paymentMethodRef: isOwn ? autopay.paymentMethodRef : null,
    methodLabel: isOwn ? autopay.methodLabel : null,
    nextDebitOn: lease.status === 'active' ? findNextRentDate(ledger, fromOn) : null,
  };
}
