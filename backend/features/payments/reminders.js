import { plusDays } from '@gablebook/rules/calendar.js';
import { propertyToday, sql } from '../../db/sql.js';
import { runInLandlordBatches } from '../../jobs/batches.js';
import { leasesWithIds } from '../leases/queries.js';
import { loadLedgers } from '../ledger/load.js';
import { findNextReminderDate, listRemindersOn } from '../ledger/reminder-schedule.js';
import { loadChannelsByUser } from '../notices/channels.js';
import { notify } from '../notices/notify.js';
import { findLatestLocalDate } from '../properties/local-date.js';
import { listAutopays } from './autopay-state.js';
import { buildReminderNotices } from './reminder-notices.js';

/**
 * A step of the scheduled run. It sends only today's reminders, so one whose day has passed is
 * dropped. A ledger that is not caught up is skipped, since its late fee would be missing.
 */
export async function sendReminders(ctx) {
  const today = propertyToday(ctx.now);
  const latestDate = await findLatestLocalDate(ctx);
  const dueLeases = await ctx.db.all(sql`
    select o.id, o.owner_id
    from ledger_outlooks o join properties p on p.id = o.property_id
    where o.next_reminder_on <= ${latestDate} and o.next_reminder_on <= ${today}
      and (o.next_work_on is null or o.next_work_on > ${today})`);
  await runInLandlordBatches(ctx, dueLeases, sendReminderBatch);
}

async function sendReminderBatch(ctx, leaseIds) {
  const ledgers = await loadLedgersWithAutopay(ctx, leaseIds);
  const reachableLedgers = ledgers.filter(({ lease }) => lease.tenantIds.length > 0);
  const sentKeys = await loadSentKeys(ctx, leaseIds);
  const tenantIds = reachableLedgers.flatMap(({ lease }) => lease.tenantIds);
  const channelsByUser = await loadChannelsByUser(ctx, tenantIds, 'reminders');
  const rows = [];
  const notices = [];
  for (const ledger of reachableLedgers) {
    const leaseId = ledger.lease.id;
    const reminders = listRemindersOn(ledger, ledger.today).filter(
      (reminder) => !sentKeys.has(getReminderKey({ leaseId, ...reminder })),
    );
    for (const channel of listLeaseChannels(ledger.lease, channelsByUser)) {
      for (const { kind, dueOn, sendOn, chargeId } of reminders)
        rows.push({ leaseId, kind, channel, dueOn, sendOn, chargeId, sentAt: ctx.now });
    }
    notices.push(...buildReminderNotices(ledger, reminders));
  }
  await ctx.db.insertMany('reminders', rows);
  await notify(ctx, ...notices);
  await advanceReminderDates(ctx, ledgers);
}

/** Returns the channels that reach any tenant of `lease`, or `[null]` if only the inbox does. */
function listLeaseChannels({ tenantIds }, channelsByUser) {
  const channels = new Set(tenantIds.flatMap((userId) => channelsByUser.get(userId) ?? []));
  return channels.size > 0 ? [...channels] : [null];
}

/** A renewal's first reminder precedes its start, and must name the autopay that it will inherit. */
async function loadLedgersWithAutopay(ctx, leaseIds) {
  const ledgers = await loadLedgers(ctx, await leasesWithIds(ctx, leaseIds));
  const autopays = await listAutopays(ctx, leaseIds);
  const autopaysByLease = new Map(autopays.map((autopay) => [autopay.leaseId, autopay]));
  return ledgers.map((ledger) => ({ ...ledger, autopay: autopaysByLease.get(ledger.lease.id) }));
}

const getReminderKey = ({ leaseId, dueOn, kind }) => `${leaseId} ${dueOn} ${kind}`;

async function loadSentKeys({ db, now }, leaseIds) {
  const rows = await db.all(sql`
    select r.lease_id, r.due_on, r.kind
    from reminders r join leases l on l.id = r.lease_id join properties p on p.id = l.property_id
    where r.lease_id = any(${leaseIds}) and r.send_on = ${propertyToday(now)}`);
  return new Set(rows.map(getReminderKey));
}

function advanceReminderDates({ db }, ledgers) {
  const ids = ledgers.map(({ lease }) => lease.id);
  const dates = ledgers.map((ledger) => findNextReminderDate(ledger, plusDays(ledger.today, 1)));
  return db.run(sql`
    update ledger_outlooks o set next_reminder_on = next.date
    from unnest(${ids}::uuid[], ${dates}::date[]) as next (id, date)
    where o.id = next.id`);
}
