import { plusDays } from '@gablebook/rules/calendar.js';
import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { sha256 } from '../../http/secrets.js';
import { enterPayment } from './entries.js';
import { findRentCharge } from './rents.js';

/** Returns the due date of the first rent charge that autopay has not run for, or null. */
export function getAutopayDate(ledger) {
  if (!ledger.autopay?.active) return null;
  return findRentCharge(ledger, ledger.autopay.fromOn)?.dueOn ?? null;
}

export function runAutopay(ledger, day) {
  const dueOn = getAutopayDate(ledger);
  if (!dueOn || dueOn > day) return;
  const { autopay } = ledger;
  autopay.fromOn = plusDays(dueOn, 1);
  const due = ledger.charges.filter((charge) => charge.dueOn <= dueOn);
  const amountCents = balanceOf(due, dueOn).payableCents;
  if (amountCents < MIN_PAYMENT_CENTS) return;
  const { tenantId: payerId, method, methodLabel, paymentMethodRef } = autopay;
  enterPayment(
    ledger,
    {
      id: deriveDebitId(ledger.lease.id, dueOn),
      payerId,
      method,
      methodLabel,
      paymentMethodRef,
      amountCents,
      status: 'pending',
      autopayDueOn: dueOn,
    },
    due,
  );
}

/**
 * Returns a name-based UUID (version 8). After a database restore the gateway then receives the same
 * payment id again, and does not debit twice.
 */
function deriveDebitId(leaseId, dueOn) {
  const digest = sha256(`autopay ${leaseId} ${dueOn}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
