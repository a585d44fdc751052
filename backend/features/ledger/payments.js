import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { statusAfter } from '@gablebook/rules/ledger/payment-status.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { lockLandlord } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { found, invalid, refused } from '../../http/refusals.js';
import { leasesWithIds, lockLease } from '../leases/queries.js';
import { changeLedger } from './change.js';
import { enterNextRent } from './charges.js';
import { enterPayment, enterPaymentEnd } from './entries.js';
import { notifyPaymentOutcome } from './notices.js';
import { getPayment } from './queries.js';

/** Enters a payment, unless it is more than the charges have left after pending payments. */
export function enterCheckedPayment(ledger, fields, charges = ledger.charges) {
  const { payableCents, pendingCents } = balanceOf(charges, ledger.today);
  if (fields.amountCents > payableCents) {
    const pending =
      pendingCents > 0 ? `, since ${formatMoney(pendingCents)} is already on its way` : '';
    throw refused(
      'exceeds_balance',
      `Payment cannot exceed balance: ${formatMoney(payableCents)} is left to pay${pending}.`,
      'amountCents',
    );
  }
  return enterPayment(ledger, fields, charges);
}

export async function recordOfflinePayment(ctx, input) {
  const { leaseId, amountCents, paidOn, chargeIds, note, withNextRent } = input;
  const lease = await lockLease(ctx, leaseId);
  if (paidOn > lease.today)
    throw invalid({ paidOn: "The day it was received can't be in the future." });
  const fields = {
    amountCents,
    note,
    paidOn: paidOn ?? lease.today,
    method: 'offline',
    status: 'succeeded',
    hasSelectedCharges: Boolean(chargeIds),
  };
  const payment = await changeLedger(ctx, lease, (ledger) => {
    const nextRentIds = withNextRent ? [enterNextRent(ledger).id] : [];
    const charges = chargeIds
      ? chosenCharges(ledger, [...chargeIds, ...nextRentIds])
      : ledger.charges;
    return enterCheckedPayment(ledger, fields, charges);
  });
  await notifyPaymentOutcome(ctx, lease, payment);
  return getPayment(ctx, payment.id);
}

function chosenCharges({ charges }, chargeIds) {
  const chosen = charges.filter(({ id }) => chargeIds.includes(id));
  return found(chosen.length === new Set(chargeIds).size && chosen, 'charge');
}

const REVERSALS = {
  mistake: { status: 'failed', endReason: 'mistake' },
  bounced: { status: 'refunded', endReason: 'bounced' },
  refunded: { status: 'refunded', endReason: 'returned' },
};

/** A `mistake` is removed from every date. A `bounced` or `refunded` payment is reversed today. */
export async function reversePayment(ctx, id, { reason }) {
  const lease = await lockLease(ctx, (await getPayment(ctx, id)).leaseId);
  const reversed = await changeLedger(ctx, lease, (ledger) => {
    const payment = ledger.payments.find((candidate) => candidate.id === id);
    checkIsReversible(payment);
    enterPaymentEnd(ledger, payment, REVERSALS[reason].status, REVERSALS[reason].endReason);
    return payment;
  });
  await notifyPaymentOutcome(ctx, lease, reversed);
  return getPayment(ctx, id);
}

function checkIsReversible({ method, status, fromDeposit }) {
  if (method !== 'offline') {
    throw refused(
      'not_offline',
      'An online payment is refunded at the payment provider, and then shows here.',
    );
  }
  if (fromDeposit) {
    throw refused(
      'from_deposit',
      "This came out of the deposit, so it can't bounce. If it is wrong, undo the deposit's settlement.",
    );
  }
  if (status !== 'succeeded') {
    throw refused(
      'already_reversed',
      'This payment is already reversed. Record a new one if the money did arrive.',
    );
  }
}

/** Applies what the gateway says of a payment. Saying it again, or too late, changes nothing. */
export async function applyGatewayReport(ctx, { paymentId, status: reported, processorRef }) {
  const row = await ctx.db.first(sql`
    select owner_id, lease_id from payments where id = ${paymentId} and method <> 'offline'`);
  await lockLandlord(ctx.db, found(row, 'payment').ownerId);
  const [lease] = await leasesWithIds(ctx, [row.leaseId]);
  const changed = await changeLedger(ctx, lease, (ledger) => {
    const payment = ledger.payments.find(({ id }) => id === paymentId);
    payment.processorRef ??= processorRef;
    const status = statusAfter(payment.status, reported);
    if (status === payment.status) return null;
    if (status === 'succeeded') payment.status = status;
    else enterPaymentEnd(ledger, payment, status, status === 'failed' ? 'declined' : 'returned');
    return payment;
  });
  if (changed) await notifyPaymentOutcome(ctx, lease, changed);
}
