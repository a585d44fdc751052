import { pageOf } from '../../db/pages.js';
import { empty, matching, propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { findLatestLocalDate } from '../properties/local-date.js';

const isVisibleRow = ({ user }) =>
  user.role === 'landlord'
    ? sql`r.owner_id = ${user.id}`
    : sql`r.lease_id in (select lease_id from lease_tenants where user_id = ${user.id})`;

const visibleCharges = (ctx) => sql`select r.* from charges r where ${isVisibleRow(ctx)}`;

const visiblePayments = (ctx) => sql`
  select r.*, array(
    select distinct charge_id from allocations where lease_id = r.lease_id and payment_id = r.id
  ) as charge_ids
  from payments r where ${isVisibleRow(ctx)}`;

export const getCharge = async (ctx, id) =>
  found(await ctx.db.first(sql`${visibleCharges(ctx)} and r.id = ${id}`), 'charge');

export const getPayment = async (ctx, id) =>
  found(await ctx.db.first(sql`${visiblePayments(ctx)} and r.id = ${id}`), 'payment');

const CHARGE_ORDER = { keys: { dueOn: 'date', seq: 'bigint' }, descending: true };
const PAYMENT_ORDER = { keys: { paidOn: 'date', seq: 'bigint' }, descending: true };

export function listCharges(ctx, { limit, cursor, ...filters }) {
  const query = sql`${visibleCharges(ctx)} ${matching('r', filters)}`;
  return pageOf(ctx.db, query, CHARGE_ORDER, { limit, cursor });
}

export function listPayments(ctx, { limit, cursor, chargeId, ...filters }) {
  const chargeCondition = chargeId
    ? sql`and r.id in (
        select payment_id from allocations
        where lease_id = (select lease_id from charges where id = ${chargeId}) and charge_id = ${chargeId})`
    : empty;
  const query = sql`${visiblePayments(ctx)} ${matching('r', filters)} ${chargeCondition}`;
  return pageOf(ctx.db, query, PAYMENT_ORDER, { limit, cursor });
}

/** Returns the leases, of any landlord, whose ledger has work that is due. */
export async function listLedgersWithWorkDue(ctx) {
  const latestDate = await findLatestLocalDate(ctx);
  return ctx.db.all(sql`
    select o.id, o.owner_id
    from ledger_outlooks o join properties p on p.id = o.property_id
    where o.next_work_on <= ${latestDate} and o.next_work_on <= ${propertyToday(ctx.now)}`);
}
