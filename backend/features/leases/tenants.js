import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { setAudience } from '../media/attachments.js';

/** Writes a draft's tenants. One who has joined this lease, or the one it renews, stays joined. */
export async function saveTenants(ctx, draft, tenants, previous) {
  const known = [...draft.tenants, ...(previous?.tenants ?? [])];
  const rows = tenants.map(({ name, email = null }, position) => ({
    id: randomUUID(),
    leaseId: draft.id,
    position,
    name,
    email,
    userId:
      known.find((tenant) => tenant.userId && email && tenant.email === email)?.userId ?? null,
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
