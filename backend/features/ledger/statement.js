import { compareDates } from '@gablebook/rules/calendar.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { isScheduledRent, unpaidCents } from '@gablebook/rules/ledger/charge.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { getHeldDepositCents } from './held-deposits.js';
import { owedBackCents } from './lease-end.js';
import { loadLedgers } from './load.js';
import { findNextRent } from './rents.js';
import {
  allocationRows,
  buildPaymentRow,
  chargeRow,
  creditRows,
  depositEntryRows,
} from './rows.js';
import { listSettlements } from './settlement-queries.js';

/** Returns the `ledgerTotals` fields of `ledger`. */
export function getLedgerTotals(ledger, depositHeldCents) {
  const nextRent = ledger.lease.activatedOn ? findNextRent(ledger) : null;
  const earlyRentCharge = ledger.charges.find(
    (charge) => isScheduledRent(charge) && charge.dueOn > ledger.today && unpaidCents(charge) > 0,
  );
  return {
    ...balanceOf(ledger.charges, ledger.today),
    depositHeldCents,
    owedBackCents: owedBackCents(ledger),
    today: ledger.today,
    nextDueOn: (earlyRentCharge ?? nextRent)?.dueOn ?? null,
    nextRent,
  };
}

export const listChargeRows = (ledger) =>
  ledger.charges
    .map((charge) => chargeRow(ledger, charge))
    .sort((a, b) => compareDates(a.dueOn, b.dueOn));

/** Returns the ledger of `lease` as its parties read it, oldest first. */
export async function getStatement(ctx, lease) {
  const [ledger] = await loadLedgers(ctx, [lease]);
  return {
    ...getLedgerTotals(ledger, await getHeldDepositCents(ctx, lease)),
    charges: listChargeRows(ledger),
    payments: listPaymentRows(ledger).sort((a, b) => compareDates(a.paidOn, b.paidOn)),
    credits: creditRows(ledger),
    allocations: allocationRows(ledger),
    settlements: await listSettlements(ctx, lease),
    depositEntries: depositEntryRows(ledger),
  };
}

function listPaymentRows(ledger) {
  const allocations = groupBy(allocationRows(ledger), (allocation) => allocation.paymentId);
  return ledger.payments.map((payment) => ({
    ...buildPaymentRow(ledger, payment),
    chargeIds: [...new Set(allocations.get(payment.id).map(({ chargeId }) => chargeId))],
  }));
}
