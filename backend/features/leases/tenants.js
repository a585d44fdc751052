import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { setAudience } from '../media/attachments.js';

const findByEmail = (tenants, email) =>
  email ? tenants.find((tenant) => tenant.email === email) : undefined;

/**
 * Replaces the tenants of `draft`. One whose address is unchanged keeps their row's id, to which
 * unread messages are addressed. One who has joined `draft` or the lease `previous` stays joined.
 */
export async function saveTenants(ctx, draft, tenants, previous) {
  const joinedTenants = [...draft.tenants, ...(previous?.tenants ?? [])].filter(
    ({ userId }) => userId,
  );
  const rows = tenants.map(({ name, email = null }, position) => ({
    id: findByEmail(draft.tenants, email)?.id ?? randomUUID(),
    leaseId: draft.id,
    position,
    name,
    email,
    userId: findByEmail(joinedTenants, email)?.userId ?? null,
  }));
  await ctx.db.run(sql`delete from lease_tenants where lease_id = ${draft.id}`);
  await ctx.db.insertMany('leaseTenants', rows);
  await setAudience(ctx, draft.id, rows.map(({ userId }) => userId).filter(Boolean));
}

/** Everyone who signs this lease's documents: the tenants, then the landlord. */
export const partiesOf = (lease) => [
  ...lease.tenants.map(({ id, userId, name }) => ({ partyId: id, userId, role: 'tenant', name })),
  { partyId: lease.ownerId, userId: lease.ownerId, role: 'landlord', name: landlordNameOf(lease) },
];

export const landlordNameOf = (lease) => lease.landlordName || 'Your landlord';
