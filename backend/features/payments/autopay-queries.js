import { pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { isVisibleLease } from '../leases/queries.js';

const NEWEST_LEASE_FIRST = { keys: { leaseSeq: 'bigint' }, descending: true };

// Only the paying tenant sees the payment method.
const selectVisibleAutopays = (ctx, filters) => sql`
  select a.id, a.lease_id, a.tenant_id, a.active, l.seq as lease_seq,
    case when a.tenant_id = ${ctx.user.id} then a.payment_method_ref end as payment_method_ref
  from autopays a join leases l on l.id = a.lease_id
  where ${isVisibleLease(ctx)} ${matching('a', filters)}`;

export const listAutopayRecords = (ctx, { limit, cursor, ...filters }) =>
  pageOf(ctx.db, selectVisibleAutopays(ctx, filters), NEWEST_LEASE_FIRST, { limit, cursor });

export const getAutopayRecord = async (ctx, id) =>
  found(await ctx.db.first(selectVisibleAutopays(ctx, { id })), 'autopay');
