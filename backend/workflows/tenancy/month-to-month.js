import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { placeName } from '@gablebook/rules/place.js';
import { sql } from '../../db/sql.js';
import { getLease, lockLease } from '../../features/leases/queries.js';
import { catchUpTenancy, changeLedger } from '../../features/ledger/change.js';
import { canBillPastEnd } from '../../features/ledger/lease-end.js';
import { notify } from '../../features/notices/notify.js';
import { refused } from '../../http/refusals.js';

/** Lets an active fixed-term lease run past its `endOn`, on the same terms. */
export async function continueMonthToMonth(ctx, id) {
  const lease = await lockLease(ctx, id);
  if (lease.activatedOn && lease.monthToMonth) return lease;
  await changeLedger(ctx, lease, checkCanContinue);
  await checkNoLaterLease(ctx, lease);
  await ctx.db.update('leases', id, { monthToMonth: true });
  await catchUpTenancy(ctx, lease);
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'leases',
    subject: 'Your lease continues month to month',
    text: `Your lease for ${placeName(lease)} goes on after ${formatDate(lease.endOn)}, at the same rent of ${formatMoney(lease.rentCents)} a month.`,
    link: `/ledger/${id}`,
  });
  return getLease(ctx, id);
}

function checkCanContinue(ledger) {
  const advice = 'Renew it instead, with "Continue month to month" turned on.';
  if (ledger.lease.endOn < ledger.today) {
    throw refused('lease_ended', `This lease has ended. ${advice}`);
  }
  if (!canBillPastEnd(ledger)) {
    throw refused('last_rent_charged', `The last days of this lease are already billed. ${advice}`);
  }
}

async function checkNoLaterLease({ db }, { unitId, startOn }) {
  const laterLease = await db.first(sql`
    select start_on from leases
    where unit_id = ${unitId} and activated_on is not null and start_on > ${startOn}
    order by start_on limit 1`);
  if (!laterLease) return;
  throw refused(
    'lease_overlaps',
    `Another lease has this unit from ${formatDate(laterLease.startOn)}, so this one can't go on month to month. Renew it for any days in between.`,
  );
}
