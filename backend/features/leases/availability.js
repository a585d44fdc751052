import { END_OF_TIME, plusDays } from '@gablebook/rules/calendar.js';
import { formatDate } from '@gablebook/rules/date-text.js';
import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';

/** Refuses a lease that could not become active, because another holds the unit on its days. */
export async function checkUnitIsFree(ctx, lease) {
  if (lease.previousLeaseId) await checkRenewal(ctx, lease);
  const other = await ctx.db.first(sql`
    select start_on, last_day from leases
    where unit_id = ${lease.unitId} and status in ('active', 'ended')
      and id is distinct from ${lease.previousLeaseId}
      and start_on <= ${lease.lastDay} and last_day >= ${lease.startOn}
    order by start_on limit 1`);
  if (!other) return;
  const until =
    other.lastDay === END_OF_TIME ? ', month to month' : ` to ${formatDate(other.lastDay)}`;
  throw refused(
    'lease_overlaps',
    `Another lease has this unit from ${formatDate(other.startOn)}${until}. That one must end first, or this one needs other dates.`,
    'startOn',
  );
}

async function checkRenewal({ db }, { previousLeaseId, startOn }) {
  const { chargedThrough, isRenewed } = await db.first(sql`
    select
      (select max(period_end) from charges where lease_id = ${previousLeaseId} and status <> 'void'
        and period_start <= l.last_day) as charged_through,
      exists (select from leases where previous_lease_id = l.id and activated_on is not null) as is_renewed
    from leases l where l.id = ${previousLeaseId}`);
  if (isRenewed)
    throw refused(
      'already_renewed',
      'That lease is already renewed. Renew the newer lease instead.',
    );
  if (chargedThrough && startOn <= chargedThrough) {
    throw refused(
      'days_already_charged',
      `Rent is already charged through ${formatDate(chargedThrough)}. Start the renewal on ${formatDate(plusDays(chargedThrough, 1))} or later.`,
      'startOn',
    );
  }
}
