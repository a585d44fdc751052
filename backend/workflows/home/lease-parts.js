// Each part of the leases on a tenant's Home is `{shape, load(ctx, {leases, ledgers})}`. `load`
// returns the fields of each lease in order, with a fixed number of queries.
import * as z from 'zod';
import { listCreditReporting } from '../../features/credit/queries.js';
import { creditReportingOut } from '../../features/credit/shapes.js';
import { listHeldDeposits } from '../../features/ledger/held-deposits.js';
import { chargeOut, ledgerTotals } from '../../features/ledger/shapes.js';
import { getLedgerTotals, listChargeRows } from '../../features/ledger/statement.js';
import { listAutopays, toAutopayState } from '../../features/payments/autopay-state.js';
import { listPayoutAccounts } from '../../features/payments/methods.js';
import { autopayOut } from '../../features/payments/shapes.js';

export const balancePart = {
  shape: { ...ledgerTotals, openCharges: z.array(chargeOut), hasPayoutAccount: z.boolean() },
  async load(ctx, { leases, ledgers }) {
    const heldDeposits = await listHeldDeposits(ctx, leases);
    const ownerIds = leases.map(({ ownerId }) => ownerId);
    const payoutAccounts = await listPayoutAccounts(ctx, ownerIds);
    return ledgers.map((ledger, index) => ({
      ...getLedgerTotals(ledger, heldDeposits[index]),
      openCharges: listChargeRows(ledger).filter(({ status }) => status === 'open'),
      hasPayoutAccount: payoutAccounts.some(({ userId }) => userId === ledger.lease.ownerId),
    }));
  },
};

export const autopayPart = {
  shape: { autopay: autopayOut },
  async load(ctx, { leases, ledgers }) {
    const leaseIds = leases.map(({ id }) => id);
    const autopays = await listAutopays(ctx, leaseIds);
    return ledgers.map((ledger) => {
      const autopay = autopays.find(({ leaseId }) => leaseId === ledger.lease.id);
      return { autopay: toAutopayState(ctx, ledger, autopay) };
    });
  },
};

export const creditReportingPart = {
  shape: { creditReporting: creditReportingOut },
  load: async (ctx, { leases }) =>
    (await listCreditReporting(ctx, leases)).map((creditReporting) => ({ creditReporting })),
};
