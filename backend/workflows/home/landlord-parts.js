// Each part of a landlord's Home is `{shape, load(ctx)}`, and adds its fields to the answer.
import * as z from 'zod';
import { sql } from '../../db/sql.js';
import { countApplicationsToReview } from '../../features/applications/queries.js';
import { listExpiringLeases } from '../../features/leases/queries.js';
import { getRentSummary } from '../../features/ledger/rent-summary.js';
import { listUnsettledDeposits } from '../../features/ledger/settlement-queries.js';
import { findPayoutAccount } from '../../features/payments/methods.js';
import { centsOut, dateOut, idOut } from '../../http/shapes.js';

export const rentPart = {
  shape: {
    today: dateOut,
    rentDueCents: centsOut,
    rentCollectedCents: centsOut,
    rentPendingCents: centsOut,
    rentOverdueCents: centsOut,
    totalOverdueCents: centsOut,
    overdueLeases: z.int(),
  },
  load: getRentSummary,
};

export const setUpPart = {
  shape: {
    propertyCount: z.int(),
    hasUnits: z.boolean(),
    hasLeases: z.boolean(),
    hasPayoutAccount: z.boolean(),
  },
  load: async (ctx) => ({
    ...(await ctx.db.first(sql`
      select (select count(*) from properties where owner_id = ${ctx.user.id} and archived_on is null) as property_count,
        exists (select from units where owner_id = ${ctx.user.id} and archived_on is null) as has_units,
        exists (select from leases where owner_id = ${ctx.user.id}) as has_leases`)),
    hasPayoutAccount: Boolean(await findPayoutAccount(ctx, ctx.user.id)),
  }),
};

const endingLeaseOut = z.object({
  id: idOut,
  propertyName: z.string(),
  unitLabel: z.string(),
  tenantNames: z.string(),
  endOn: dateOut,
});

export const expiringPart = {
  shape: {
    expiringLeases: z.array(endingLeaseOut.extend({ unitId: idOut, daysLeft: z.int() })),
    unsettledDeposits: z.array(endingLeaseOut.extend({ heldCents: centsOut })),
  },
  load: async (ctx) => ({
    expiringLeases: await listExpiringLeases(ctx),
    unsettledDeposits: await listUnsettledDeposits(ctx),
  }),
};

export const applicationsPart = {
  shape: { applicationsToReview: z.int() },
  load: countApplicationsToReview,
};
