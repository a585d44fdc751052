import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { isVisibleLease } from '../leases/queries.js';

// The first reminder precedes its charge, so its `charge_id` is looked up when it is read.
const selectVisibleReminders = (ctx, filters) => sql`
  select * from (
    select r.id, r.seq, r.lease_id, r.kind, r.channel, r.due_on, r.send_on, r.sent_at,
      coalesce(r.charge_id, (
        select id from charges
        where lease_id = r.lease_id and due_on = r.due_on and period_start is not null
        order by period_start limit 1)) as charge_id
    from reminders r join leases l on l.id = r.lease_id
    where ${isVisibleLease(ctx)}
  ) as reminder
  where true ${matching('reminder', filters)}`;

export const listSentReminders = (ctx, { limit, cursor, ...filters }) =>
  pageOf(ctx.db, selectVisibleReminders(ctx, filters), NEWEST_FIRST, { limit, cursor });

export const getSentReminder = async (ctx, id) =>
  found(await ctx.db.first(selectVisibleReminders(ctx, { id })), 'reminder');
