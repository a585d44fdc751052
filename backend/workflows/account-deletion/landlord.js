import { placeName } from '@gablebook/rules/place.js';
import { propertyToday, sql } from '../../db/sql.js';
import { getDeletionDueAt } from '../../features/accounts/deletion.js';
import { discardUnsignedLease } from '../../features/leases/drafts.js';
import { leasesWithIds } from '../../features/leases/queries.js';
import { catchUpLedgers } from '../../features/ledger/change.js';
import { retireLandlordListings } from '../../features/listings/listings.js';
import { notify } from '../../features/notices/notify.js';
import { pinPayoutRefs } from '../../features/payments/online.js';
import { takeOver } from '../tenancy/takeover.js';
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

async function deleteUnsignedDocuments({ db }, ownerId) {
  await db.run(sql`
    update leases l set document_id = d.replaces_id
    from documents d where l.owner_id = ${ownerId} and d.id = l.document_id and d.status = 'sent'`);
  await db.run(sql`
    with deleted as (
      delete from documents where owner_id = ${ownerId} and status in ('draft', 'sent') returning id)
    delete from attachments where holder_id in (
      select id from deleted
      union all select id from signers where document_id in (select id from deleted))`);
}

async function endAllLeases(ctx, ownerId) {
  const rows = await ctx.db.all(sql`
    select distinct tenancy_id from leases where owner_id = ${ownerId} and status = 'active'`);
  const tenancyIds = rows.map(({ tenancyId }) => tenancyId);
  for (let start = 0; start < tenancyIds.length; start += TENANCY_BATCH_SIZE)
    await endTenancies(ctx, tenancyIds.slice(start, start + TENANCY_BATCH_SIZE));
  await ctx.db.run(sql`
    delete from autopays where lease_id in (select id from leases where owner_id = ${ownerId})`);
}

/**
 * A running lease ends on the date of `ctx.now`. A lease cannot end before it starts, so one that
 * has not started is cut to its first day, with billing moved past that day.
 */
async function endTenancies(ctx, tenancyIds) {
  const rows = await ctx.db.all(sql`select id from leases where tenancy_id = any(${tenancyIds})`);
  const leaseIds = rows.map(({ id }) => id);
  const leases = await leasesWithIds(ctx, leaseIds);
  await takeOver(
    ctx,
    leases.filter(({ startOn, today }) => startOn <= today),
  );
  await catchUpLedgers(ctx, leases);
  const today = propertyToday(ctx.now);
  await ctx.db.run(sql`
    update leases l
    set status = 'ended', month_to_month = false, awaits_takeover = false,
      end_on = least(l.last_day, greatest(l.start_on, ${today})),
      bill_from = case when l.start_on <= ${today} then l.bill_from else l.start_on + 1 end
    from properties p
    where p.id = l.property_id and l.id = any(${leaseIds}) and l.status = 'active'`);
  await catchUpLedgers(ctx, await leasesWithIds(ctx, leaseIds));
  await notify(ctx, ...leases.filter(({ status }) => status === 'active').map(buildTenantNotice));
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
