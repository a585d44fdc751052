import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found, wrongRole } from '../../http/refusals.js';
import { callProviderForRequest } from '../../providers/calls.js';
import { gatewayOf } from '../../providers/payment-gateway.js';

const selectOwnMethods = ({ user }, filters) => sql`
  select m.*, exists (
    select from autopays a join leases l on l.id = a.lease_id
    where a.tenant_id = m.user_id and a.payment_method_ref = m.ref and a.active
      and exists (select from leases where tenancy_id = l.tenancy_id and status = 'active')
  ) as is_used_by_autopay
  from payment_methods m where user_id = ${user.id} ${matching('m', filters)}`;

export const listMethods = (ctx, { limit, cursor, ...filters }) =>
  pageOf(ctx.db, selectOwnMethods(ctx, filters), NEWEST_FIRST, { limit, cursor });

export const getMethod = async (ctx, id) =>
  found(await ctx.db.first(selectOwnMethods(ctx, { id })), 'payment method');

/** Answers the address of the gateway's own page, which takes the card or bank number. */
export async function startMethodSetup(ctx, { method, returnTo }) {
  const { user, settings } = ctx;
  const role = method === 'payout' ? 'landlord' : 'tenant';
  if (user.role !== role) throw wrongRole(role);
  const gateway = gatewayOf(ctx);
  const returnUrl =
    returnTo === 'app' ? 'gablebook://gateway-return' : `${settings.publicUrl}/gateway-return`;
  const setup = { userId: user.id, email: user.email, method, returnUrl };
  return callProviderForRequest(ctx, () => gateway.startMethodSetup(setup));
}

/** Stores what the gateway's page handed back. A new payout account replaces the old one. */
export async function saveMethod({ db, now }, { userId, method, ref, label }) {
  await db.run(sql`
    insert into payment_methods (user_id, method, ref, label, created_at)
    select id, ${method}, ${ref}, ${label}, ${now} from users where id = ${userId} and email is not null
    on conflict (user_id, ref) do update set label = excluded.label`);
  if (method === 'payout') {
    await db.run(
      sql`delete from payment_methods where user_id = ${userId} and method = 'payout' and ref <> ${ref}`,
    );
  }
}

export const findPayoutAccount = ({ db }, ownerId) =>
  db.first(
    sql`select * from payment_methods where user_id = ${ownerId} and method = 'payout' order by seq desc limit 1`,
  );

export const listPayoutAccounts = ({ db }, ownerIds) =>
  db.all(sql`select * from payment_methods where user_id = any(${ownerIds}) and method = 'payout'`);
