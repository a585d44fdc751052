// Each part of a lease on a tenant's Home is `{shape, load(ctx, lease)}`.
import * as z from 'zod';
import { getCreditReporting } from '../../features/credit/enrollments.js';
import { creditReportingOut } from '../../features/credit/shapes.js';
import { chargeOut, ledgerTotals } from '../../features/ledger/shapes.js';
import { statementOf } from '../../features/ledger/statement.js';
import { getAutopayState } from '../../features/payments/autopay-state.js';
import { payoutAccountOf } from '../../features/payments/methods.js';
import { autopayOut } from '../../features/payments/shapes.js';

export const balancePart = {
  shape: { ...ledgerTotals, openCharges: z.array(chargeOut), hasPayoutAccount: z.boolean() },
  load: async (ctx, lease) => {
    const statement = await statementOf(ctx, lease);
    return {
      ...statement,
      openCharges: statement.charges.filter(({ status }) => status === 'open'),
      hasPayoutAccount: Boolean(await payoutAccountOf(ctx, lease.ownerId)),
    };
  },
};

export const autopayPart = {
  shape: { autopay: autopayOut },
  load: async (ctx, lease) => ({ autopay: await getAutopayState(ctx, lease) }),
};

export const creditReportingPart = {
  shape: { creditReporting: creditReportingOut },
  load: async (ctx, lease) => ({ creditReporting: await getCreditReporting(ctx, lease) }),
};
