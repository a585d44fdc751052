import { latestToday, propertyToday, sql } from '../../db/sql.js';
import { rewindEnrollments } from '../../features/credit/enrollments.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { catchUpLedgers } from '../../features/ledger/change.js';
import { transferAutopay } from '../../features/payments/autopay.js';
import { transferOpenWorkOrders } from '../../features/work-orders/renewal.js';

export const renewalsStarting = ({ db, now }) =>
  db.all(sql`
    select l.id, l.owner_id from leases l join properties p on p.id = l.property_id
    where l.awaits_takeover and l.start_on <= ${latestToday(now)} and l.start_on <= ${propertyToday(now)}
    order by l.start_on`);

/**
 * Moves autopay, open work orders and credit reporting to each of `renewals` that still has
 * `awaitsTakeover`. The deposit needs no step here, because it is derived from the leases' dates.
 */
export async function transferToRenewals(ctx, renewals) {
  const pendingRenewals = renewals.filter(({ awaitsTakeover }) => awaitsTakeover);
  for (const renewal of pendingRenewals.sort((a, b) => a.startOn.localeCompare(b.startOn))) {
    await catchUpLedgers(ctx, await leasesWithIds(ctx, [renewal.previousLeaseId]));
    await transferAutopay(ctx, renewal);
    await transferOpenWorkOrders(ctx, renewal);
    await rewindEnrollments(ctx, renewal);
    await ctx.db.update('leases', renewal.id, { awaitsTakeover: false });
  }
}
