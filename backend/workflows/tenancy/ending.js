import { formatDate } from '@gablebook/rules/date-text.js';
import { placeName } from '@gablebook/rules/place.js';
import { latestToday, propertyToday, sql } from '../../db/sql.js';
import { getLease, lockLease } from '../../features/leases/queries.js';
import { catchUpTenancy, changeLedger } from '../../features/ledger/change.js';
import { creditUnusedDays } from '../../features/ledger/lease-end.js';
import { notify } from '../../features/notices/notify.js';
import { refused } from '../../http/refusals.js';

/** Makes `endOn` the lease's last day, unless it ends sooner. Answers the lease as it then is. */
export async function cutLeaseShort(ctx, lease, endOn) {
  if (lease.lastDay <= endOn) return lease;
  const status = endOn < lease.today ? 'ended' : 'active';
  const changes = { endOn, status, monthToMonth: false, shortenedOn: lease.today };
  await ctx.db.update('leases', lease.id, changes);
  return { ...lease, ...changes, lastDay: endOn };
}

export async function endLease(ctx, id, { endOn, creditUnusedDays: shouldCredit }) {
  const lease = await lockLease(ctx, id);
  checkEnding(lease, endOn);
  // Rent that fell due before now is charged on the old terms, whether or not the schedule has run.
  await catchUpTenancy(ctx, lease);
  const endedLease = await cutLeaseShort(ctx, lease, endOn);
  if (shouldCredit)
    await changeLedger(ctx, endedLease, (ledger) => creditUnusedDays(ledger, lease));
  await catchUpTenancy(ctx, lease);
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'leases',
    subject: `Your lease's last day is ${formatDate(endOn)}`,
    text: `Your landlord has set the end of your lease for ${placeName(lease)}. No rent is charged for later periods.`,
    link: `/ledger/${id}`,
  });
  return getLease(ctx, id);
}

function checkEnding(lease, endOn) {
  if (!lease.activatedOn)
    throw refused('lease_not_active', 'This lease is not signed yet. Void or delete it instead.');
  if (endOn < lease.startOn) {
    throw refused(
      'ends_before_start',
      `The lease starts on ${formatDate(lease.startOn)}, and can't end before that.`,
      'endOn',
    );
  }
  if (endOn > lease.lastDay) {
    throw refused(
      'ends_after_term',
      `The lease already ends on ${formatDate(lease.endOn)}. Renew it to go on longer.`,
      'endOn',
    );
  }
}

const hasRunOut = (now) => sql`
  p.id = l.property_id and l.status = 'active'
  and l.last_day < ${latestToday(now)} and l.last_day < ${propertyToday(now)}`;

export const leasesRunOut = ({ db, now }) =>
  db.all(sql`select l.id, l.owner_id from leases l, properties p where ${hasRunOut(now)}`);

export const markEnded = ({ db, now }, ids) =>
  db.run(
    sql`update leases l set status = 'ended' from properties p where l.id = any(${ids}) and ${hasRunOut(now)}`,
  );
