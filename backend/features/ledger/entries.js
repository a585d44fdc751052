// The few ways in which a ledger in memory can change. Callers have checked the rules.
import { randomUUID } from 'node:crypto';
import { laterOf } from '@gablebook/rules/calendar.js';
import { splitPayment } from '@gablebook/rules/ledger/allocation.js';
import { datedParts } from '@gablebook/rules/ledger/charge.js';

const newRow = (ledger) => ({ id: randomUUID(), createdAt: ledger.now.toISOString() });

export function enterCharge(ledger, fields) {
  const charge = { ...newRow(ledger), ...fields, allocations: [], credits: [] };
  ledger.charges.push(charge);
  return charge;
}

export function enterVoid(ledger, charge, voidReason) {
  Object.assign(charge, { voidReason, voidedAt: ledger.now.toISOString() });
}

export function enterCredit(ledger, charge, { amountCents, note, on = ledger.today }) {
  for (const part of datedParts(charge, amountCents, on)) {
    charge.credits.push({
      ...newRow(ledger),
      amountCents: part.amountCents,
      creditedOn: part.on,
      note,
    });
  }
}

/** Enters a payment and splits it over `charges`, which must have room for all of it. */
export function enterPayment(ledger, fields, charges = ledger.charges) {
  const payment = { ...newRow(ledger), paidOn: ledger.today, recordedOn: ledger.today, ...fields };
  for (const { charge, cents } of splitPayment(charges, payment)) {
    for (const { on, amountCents } of datedParts(charge, cents, payment.paidOn)) {
      charge.allocations.push({ id: randomUUID(), payment, amountCents, appliedOn: on });
    }
  }
  ledger.payments.push(payment);
  return payment;
}

/** A payment fails, comes back or is undone. Its allocations stay, as the trace. */
export function enterPaymentEnd(ledger, payment, status, endReason) {
  Object.assign(payment, { status, endReason, endedOn: laterOf(ledger.today, payment.paidOn) });
}

export function enterDepositMove(ledger, kind, amountCents, enteredOn = ledger.today) {
  if (amountCents !== 0)
    ledger.depositEntries.push({ ...newRow(ledger), kind, amountCents, enteredOn });
}
