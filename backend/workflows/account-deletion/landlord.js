import { splitIntoBatches } from '@gablebook/rules/lists.js';
import { placeName } from '@gablebook/rules/place.js';
import { propertyToday, sql } from '../../db/sql.js';
import { getDeletionDueAt } from '../../features/accounts/deletion.js';
import { detachDocumentFiles } from '../../features/documents/documents.js';
import { discardUnsignedLease } from '../../features/leases/drafts.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { catchUpLedgers, changeLedger } from '../../features/ledger/change.js';
import { cancelRents } from '../../features/ledger/lease-end.js';
import { listRentCharges } from '../../features/ledger/rents.js';
import { retireLandlordListings } from '../../features/listings/listings.js';
import { notify } from '../../features/notices/notify.js';
import { pinPayoutRefs } from '../../features/payments/online.js';
import { transferToRenewals } from '../tenancy/takeover.js';
import { cancelOpenWorkOrders } from './work-orders.js';

// Bounds the number of ledgers in memory.
const TENANCY_BATCH_SIZE = 100;

/** Ends the landlord's leases, and deletes whatever no ledger, entry or signed document needs. */
export async function closePortfolio(ctx, landlord) {
  const ownerId = landlord.id;
  await discardUnsignedLeases(ctx, ownerId);
  await deleteUnsignedDocuments(ctx, ownerId);
  // Leases end on the deadline's date, whatever the clock says, so a late run charges the same.
  await endAllLeases({ ...ctx, now: new Date(getDeletionDueAt(landlord)) }, ownerId);
  await pinPayoutRefs(ctx, { ownerId });
  await cancelOpenWorkOrders(ctx, ownerId);
  await retireLandlordListings(ctx, ownerId);
  await ctx.db.run(sql`delete from listings where owner_id = ${ownerId}`);
  await deleteUnusedProperties(ctx, ownerId);
}

async function discardUnsignedLeases(ctx, ownerId) {
  const leases = await ctx.db.all(
    sql`select id from leases where owner_id = ${ownerId} and activated_on is null`,
  );
  for (const { id } of leases) await discardUnsignedLease(ctx, id);
}

async function deleteUnsignedDocuments(ctx, ownerId) {
  const isUnsigned = sql`d.owner_id = ${ownerId} and d.signed_at is null`;
  await detachDocumentFiles(ctx, isUnsigned);
  await ctx.db.run(sql`
    update documents set replaces_id = null
    where replaces_id in (select id from documents d where ${isUnsigned})`);
  await ctx.db.run(sql`delete from documents d where ${isUnsigned}`);
}

/** Includes the ended leases that still have a late fee to come. */
async function endAllLeases(ctx, ownerId) {
  const rows = await ctx.db.all(sql`
    select distinct l.tenancy_id from leases l join ledger_outlooks o on o.id = l.id
    where l.owner_id = ${ownerId} and (l.status = 'active' or o.next_work_on is not null)`);
  const tenancyIds = rows.map(({ tenancyId }) => tenancyId);
  for (const batch of splitIntoBatches(tenancyIds, TENANCY_BATCH_SIZE))
    await endTenancies(ctx, batch);
  // No payment can be made or recorded from now on, so no tenant could avoid a further fee.
  await ctx.db.run(sql`update leases set late_fee_value = 0 where owner_id = ${ownerId}`);
}

async function endTenancies(ctx, tenancyIds) {
  const rows = await ctx.db.all(sql`select id from leases where tenancy_id = any(${tenancyIds})`);
  const leaseIds = rows.map(({ id }) => id);
  const leases = await leasesWithIds(ctx, leaseIds);
  await transferToRenewals(ctx, leases.filter(hasStarted));
  await catchUpLedgers(ctx, leases);
  // Autopay is removed first, because ending a lease can move its last rent's due date to today.
  await ctx.db.run(sql`delete from autopays where lease_id = any(${leaseIds})`);
  for (const lease of leases.filter((candidate) => !hasStarted(candidate)))
    await changeLedger(ctx, lease, (ledger) => cancelRents(ledger, listRentCharges(ledger)));
  await markLeasesEnded(ctx, leaseIds);
  await catchUpLedgers(ctx, await leasesWithIds(ctx, leaseIds));
  await notify(ctx, ...leases.filter(({ status }) => status === 'active').map(buildTenantNotice));
}

const hasStarted = ({ startOn, today }) => startOn <= today;

/**
 * A running lease ends on the date of `now`. A lease cannot end before it starts, so one that has
 * not started is cut to its first day, with billing moved past that day.
 */
function markLeasesEnded({ db, now }, leaseIds) {
  const today = propertyToday(now);
  return db.run(sql`
    update leases l
    set status = 'ended', month_to_month = false, awaits_takeover = false,
      end_on = least(l.last_day, greatest(l.start_on, ${today})),
      bill_from = case when l.start_on <= ${today} then l.bill_from else l.start_on + 1 end
    from properties p
    where p.id = l.property_id and l.id = any(${leaseIds}) and l.status = 'active'`);
}

const buildTenantNotice = (lease) => ({
  userIds: lease.tenantIds,
  topic: 'leases',
  subject: 'Your landlord has left Gablebook',
  text: `Gablebook no longer charges or collects rent for ${placeName(lease)}, and any autopay has stopped. Ask your landlord how to pay from now on. Your ledger and signed documents stay here.`,
  link: `/ledger/${lease.id}`,
});

const deleteUnusedProperties = ({ db }, ownerId) =>
  db.run(sql`
    delete from properties p
    where owner_id = ${ownerId}
      and not exists (select from leases where property_id = p.id)
      and not exists (select from transactions where property_id = p.id)
      and not exists (select from work_orders where property_id = p.id)`);
