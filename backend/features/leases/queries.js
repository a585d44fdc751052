import { ENDS_SOON_DAYS } from '@gablebook/rules/reports/rent-roll.js';
import { lockLandlord } from '../../db/locks.js';
import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { empty, join, latestToday, matching, propertyToday, raw, sql } from '../../db/sql.js';
import { splitSearchTerms, toContainsPattern } from '../../db/text-search.js';
import { found } from '../../http/refusals.js';
import { fileUrl } from '../media/files.js';

/** A condition on a lease: a landlord sees their own, and a tenant those sent to them. */
export function isVisibleLease({ user }, alias = 'l') {
  const lease = raw(alias);
  if (user.role === 'landlord') return sql`${lease}.owner_id = ${user.id}`;
  return sql`${lease}.status <> 'draft'
    and ${lease}.id in (select lease_id from lease_tenants where user_id = ${user.id})`;
}

const selectLeases = ({ now }) => sql`
  select l.*, p.name as property_name, p.street, p.city, p.state, p.zip, u.label as unit_label,
    o.name as landlord_name, ${propertyToday(now)} as today,
    (select coalesce(sum(amount_cents - paid_cents - credited_cents), 0) from charges
      where owner_id = l.owner_id and lease_id = l.id and status = 'open'
        and due_on <= ${propertyToday(now)}) as due_cents,
    (select json_agg(json_build_object(
        'id', t.id, 'name', t.name, 'email', t.email, 'userId', t.user_id,
        'invite', case when t.user_id is not null then 'accepted'
          when i.expires_at > ${now} then 'sent' when i.id is not null then 'expired' end)
        order by t.position)
      from lease_tenants t left join invites i on i.party_id = t.id
      where t.lease_id = l.id) as tenants
  from leases l
  join properties p on p.id = l.property_id
  join units u on u.id = l.unit_id
  join users o on o.id = l.owner_id`;

const present = (lease) => ({
  ...lease,
  tenantIds: lease.tenants.map(({ userId }) => userId).filter(Boolean),
  fileUrl: fileUrl(lease.fileId),
});

/** Leases by id, whoever they belong to. For jobs and workflows that have checked access. */
export async function leasesWithIds(ctx, ids) {
  return (await ctx.db.all(sql`${selectLeases(ctx)} where l.id = any(${ids})`)).map(present);
}

/** Returns the activated leases of the renewal chain `tenancyId`, oldest first. */
export async function listTenancyLeases(ctx, { tenancyId }) {
  const leases = await ctx.db.all(sql`${selectLeases(ctx)}
    where l.tenancy_id = ${tenancyId} and l.activated_on is not null order by l.start_on`);
  return leases.map(present);
}

/** The lease, if the signed-in user may see it. */
export async function getLease(ctx, id) {
  const row = await ctx.db.first(
    sql`${selectLeases(ctx)} where l.id = ${id} and ${isVisibleLease(ctx)}`,
  );
  return present(found(row, 'lease'));
}

/** Like `getLease`, for a write: it takes the landlord's lock first, so what it reads stays true. */
export async function lockLease(ctx, id) {
  const row = await ctx.db.first(
    sql`select owner_id from leases l where id = ${id} and ${isVisibleLease(ctx)}`,
  );
  await lockLandlord(ctx.db, found(row, 'lease').ownerId);
  return getLease(ctx, id);
}

/** Returns the `and …` conditions that the tenants, property or unit of `l` contain each term. */
export function buildLeaseSearchCondition({ user }, search) {
  const patterns = splitSearchTerms(search).map(toContainsPattern);
  if (patterns.length === 0) return empty;
  const ownerCondition =
    user.role === 'landlord'
      ? sql`owner_id = ${user.id}`
      : sql`owner_id in (select owner_id from leases l where ${isVisibleLease({ user })})`;
  const conditions = patterns.map(
    (pattern) => sql`and (l.folded_names like ${pattern}
      or l.property_id in (select id from properties where ${ownerCondition} and folded_name like ${pattern})
      or l.unit_id in (select id from units where ${ownerCondition} and folded_label like ${pattern}))`,
  );
  return join(conditions, ' ');
}

export async function listLeases(ctx, { limit, cursor, search, tenantId, ...filters }) {
  const tenantCondition = tenantId
    ? sql`and l.id in (select lease_id from lease_tenants where user_id = ${tenantId})`
    : empty;
  const query = sql`${selectLeases(ctx)}
    where ${isVisibleLease(ctx)} ${matching('l', filters)} ${tenantCondition} ${buildLeaseSearchCondition(ctx, search)}`;
  const { items, nextCursor } = await pageOf(ctx.db, query, NEWEST_FIRST, { limit, cursor });
  return { items: items.map(present), nextCursor };
}

/** Returns the fixed-term leases that end soon and have no signed renewal, the soonest first. */
export const listExpiringLeases = ({ db, now, user }) =>
  db.all(sql`
    select l.id, l.unit_id, l.end_on, l.tenant_names, l.end_on - ${propertyToday(now)} as days_left,
      p.name as property_name, u.label as unit_label
    from leases l
    join properties p on p.id = l.property_id
    join units u on u.id = l.unit_id
    where l.owner_id = ${user.id} and l.status = 'active'
      and l.last_day <= ${latestToday(now)} + ${ENDS_SOON_DAYS}::integer
      and l.last_day - ${propertyToday(now)} between 0 and ${ENDS_SOON_DAYS}
      and not exists (select from leases where previous_lease_id = l.id and status = 'active')
    order by l.end_on, p.name, u.label`);
