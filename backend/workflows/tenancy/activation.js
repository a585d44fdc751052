import { plusDays } from '@gablebook/rules/calendar.js';
import { checkUnitIsFree } from '../../features/leases/availability.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { catchUpTenancy } from '../../features/ledger/change.js';
import { openLedger } from '../../features/ledger/opening.js';
import { closeUnitListings } from '../../features/listings/listings.js';
import { cutLeaseShort } from './ending.js';
import { transferToRenewals } from './takeover.js';

/** Makes a lease active once everyone has signed it. The caller holds the landlord's lock. */
export async function activateLease(ctx, lease) {
  const [previous] = await leasesWithIds(ctx, [lease.previousLeaseId]);
  if (previous) await catchUpTenancy(ctx, lease);
  await checkUnitIsFree(ctx, lease);

  const status = lease.lastDay < lease.today ? 'ended' : 'active';
  const changes = { status, activatedOn: lease.today, awaitsTakeover: Boolean(previous) };
  if (previous) await cutLeaseShort(ctx, previous, plusDays(lease.startOn, -1));
  await ctx.db.update('leases', lease.id, changes);
  // This follows the update, which moves the tenancy's last day, so an unpaid deposit stays owed.
  if (previous) await catchUpTenancy(ctx, lease);

  const active = { ...lease, ...changes };
  // The ledger opens first, so that an autopay taken over today finds the deposit charge.
  await openLedger(ctx, active);
  if (previous && lease.startOn <= lease.today) await transferToRenewals(ctx, [active]);
  if (status === 'active') await closeUnitListings(ctx, lease.unitId);
}
