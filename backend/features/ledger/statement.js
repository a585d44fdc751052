import { compareDates } from '@gablebook/rules/calendar.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { isScheduledRent, unpaidCents } from '@gablebook/rules/ledger/charge.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { comingRent } from './catch-up.js';
import { depositHeldToday } from './held-deposits.js';
import { owedBackCents } from './lease-end.js';
import { loadLedgers } from './load.js';
import { allocationRows, chargeRow, creditRows, depositEntryRows, paymentRow } from './rows.js';
import { listSettlements } from './settlement-queries.js';

/** A lease's ledger as its parties read it, oldest first. */
export async function statementOf(ctx, lease) {
  const [ledger] = await loadLedgers(ctx, [lease]);
  const nextRent = lease.activatedOn ? comingRent(ledger) : null;
  const raisedEarly = ledger.charges.find(
    (charge) => isScheduledRent(charge) && charge.dueOn > ledger.today && unpaidCents(charge) > 0,
  );
  return {
    ...balanceOf(ledger.charges, ledger.today),
    depositHeldCents: await depositHeldToday(ctx, lease),
    owedBackCents: owedBackCents(ledger),
    today: ledger.today,
    nextDueOn: (raisedEarly ?? nextRent)?.dueOn ?? null,
    nextRent,
    charges: ledger.charges
      .map((charge) => chargeRow(ledger, charge))
      .sort((a, b) => compareDates(a.dueOn, b.dueOn)),
    payments: paymentsOf(ledger).sort((a, b) => compareDates(a.paidOn, b.paidOn)),
    credits: creditRows(ledger),
    allocations: allocationRows(ledger),
    settlements: await listSettlements(ctx, lease),
    depositEntries: depositEntryRows(ledger),
  };
}

function paymentsOf(ledger) {
  const allocations = groupBy(allocationRows(ledger), (allocation) => allocation.paymentId);
  return ledger.payments.map((payment) => ({
    ...paymentRow(ledger, payment),
    chargeIds: [...new Set(allocations.get(payment.id).map(({ chargeId }) => chargeId))],
  }));
}
