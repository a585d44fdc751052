import { splitDeposit } from '@gablebook/rules/ledger/settlement.js';
import { groupBy } from '@gablebook/rules/lists.js';
import { formatMoney, sumCents } from '@gablebook/rules/money.js';
import { refused } from '../../http/refusals.js';
import { listTenancyLeases, lockLease } from '../leases/queries.js';
import { catchUpLedgers, changeLedger } from './change.js';
import { enterDepositMove, enterPayment, enterPaymentEnd } from './entries.js';
import { notifySettlement, notifySettlementUndone } from './notices.js';
import { getSettlementPreview, listSettlements } from './settlement-queries.js';

/** Applies `applyCents` of the deposit to the tenancy's open charges, and returns the rest. */
export async function settleDeposit(ctx, leaseId, { applyCents }) {
  const lease = await lockLease(ctx, leaseId);
  const tenancyLeases = await listTenancyLeases(ctx, lease);
  await catchUpLedgers(ctx, tenancyLeases);
  const preview = await getSettlementPreview(ctx, lease);
  checkSettlement(preview, applyCents);

  await changeLedger(ctx, lease, (ledger) => {
    enterDepositMove(ledger, 'applied', -applyCents);
    enterDepositMove(ledger, 'returned', applyCents - preview.heldCents);
  });
  const items = splitDeposit(preview.openItems, { leaseId, applyCents, today: lease.today });
  for (const [itemLeaseId, leaseItems] of groupBy(items, (item) => item.leaseId)) {
    const itemLease = tenancyLeases.find(({ id }) => id === itemLeaseId);
    await changeLedger(ctx, itemLease, (ledger) => payFromDeposit(ledger, leaseItems));
  }

  const settlement = (await listSettlements(ctx, lease)).at(-1);
  await notifySettlement(ctx, lease, settlement, sumCents(preview.openItems) - applyCents);
  return settlement;
}

function checkSettlement({ heldCents, pendingCents, openItems }, applyCents) {
  if (pendingCents > 0) {
    throw refused(
      'payments_pending',
      'A payment is still pending. Settle the deposit once it has cleared or failed.',
    );
  }
  if (heldCents === 0) {
    throw refused(
      'no_deposit_held',
      'This lease holds no deposit to settle. If it was renewed, settle the renewal instead.',
    );
  }
  if (applyCents > heldCents) {
    throw refused(
      'exceeds_deposit',
      `You hold ${formatMoney(heldCents)}, so you can keep at most that.`,
      'applyCents',
    );
  }
  const openCents = sumCents(openItems);
  if (applyCents > openCents) {
    throw refused(
      'exceeds_balance',
      `Open charges come to ${formatMoney(openCents)}. Add a charge for anything more that you keep.`,
      'applyCents',
    );
  }
}

function payFromDeposit(ledger, items) {
  const chargeIds = new Set(items.map(({ chargeId }) => chargeId));
  const fields = {
    amountCents: sumCents(items),
    method: 'offline',
    status: 'succeeded',
    fromDeposit: true,
    note: 'Kept from the deposit',
  };
  enterPayment(
    ledger,
    fields,
    ledger.charges.filter(({ id }) => chargeIds.has(id)),
  );
}

/** Undoes the lease's latest settlement as of its own date. Its entries stay as the trace. */
export async function undoSettlement(ctx, leaseId) {
  const lease = await lockLease(ctx, leaseId);
  const tenancyLeases = await listTenancyLeases(ctx, lease);
  const settlement = (await listSettlements(ctx, lease)).at(-1);
  checkIsUndoable(settlement, lease, tenancyLeases);

  await changeLedger(ctx, lease, (ledger) =>
    enterDepositMove(ledger, 'settlement_undone', settlement.heldCents, settlement.settledOn),
  );
  for (const tenancyLease of tenancyLeases) {
    await changeLedger(ctx, tenancyLease, (ledger) => {
      const payment = ledger.payments.find(({ id }) => settlement.paymentIds.includes(id));
      if (payment) enterPaymentEnd(ledger, payment, 'failed', 'mistake');
    });
  }
  await notifySettlementUndone(ctx, lease, settlement);
}

function checkIsUndoable(settlement, lease, tenancyLeases) {
  if (!settlement || settlement.isUndone) {
    throw refused('not_settled', 'This deposit is not settled, so there is nothing to undo.');
  }
  // A renewal activated after the settlement has charged its deposit in full.
  const isRenewedSince = tenancyLeases.some(
    ({ startOn, activatedOn }) => startOn > lease.startOn && activatedOn >= settlement.settledOn,
  );
  if (isRenewedSince) {
    throw refused(
      'renewed_since',
      'This lease was renewed since, with a new deposit. Add a charge or a credit to correct it.',
    );
  }
}
