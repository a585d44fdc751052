import { LIMITS } from '@gablebook/rules/limits.js';
import * as z from 'zod';
import { listLeases } from '../../features/leases/queries.js';
import { leaseOut } from '../../features/leases/shapes.js';
import { loadLedgers } from '../../features/ledger/load.js';
import { wrongRole } from '../../http/refusals.js';
import { route } from '../../http/routes.js';
import { LANDLORD_PARTS, SHARED_PARTS, TENANT_LEASE_PARTS } from './parts.js';

const shapeOf = (parts) => Object.assign({}, ...parts.map(({ shape }) => shape));

async function loadParts(parts, ctx) {
  const fields = {};
  for (const { load } of parts) Object.assign(fields, await load(ctx));
  return fields;
}

/** The lease that the tenant lives in comes first, then those to come, then past ones. */
function rank({ status, startOn, today }) {
  if (status === 'ended') return 2;
  return status === 'active' && startOn <= today ? 0 : 1;
}

const leasesPart = {
  shape: { leases: z.array(leaseOut.extend(shapeOf(TENANT_LEASE_PARTS))) },
  load: async (ctx) => {
    const { items } = await listLeases(ctx, { limit: LIMITS.pageSize });
    const leases = items.sort((a, b) => rank(a) - rank(b));
    const ledgers = await loadLedgers(ctx, leases);
    const homeLeases = leases.map((lease) => ({ ...lease }));
    for (const { load } of TENANT_LEASE_PARTS) {
      const fieldsByIndex = await load(ctx, { leases, ledgers });
      fieldsByIndex.forEach((fields, index) => Object.assign(homeLeases[index], fields));
    }
    return { leases: homeLeases };
  },
};

const PARTS_BY_ROLE = {
  landlord: [...SHARED_PARTS, ...LANDLORD_PARTS],
  tenant: [...SHARED_PARTS, leasesPart],
};

export const homeRoute = route('GET /home', {
  summary: "What the user's Home screen shows",
  answer: z.discriminatedUnion(
    'role',
    Object.entries(PARTS_BY_ROLE).map(([role, parts]) =>
      z.object({ role: z.literal(role), ...shapeOf(parts) }),
    ),
  ),
  run: async (ctx) => {
    const { role } = ctx.user;
    if (!role) throw wrongRole('landlord or a tenant');
    return { role, ...(await loadParts(PARTS_BY_ROLE[role], ctx)) };
  },
});
