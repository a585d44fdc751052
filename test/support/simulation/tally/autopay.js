import { sumPayableCents } from './charges.js';
import { addDays, getLatest } from './dates.js';
import { MIN_PAYMENT_CENTS, addPayment } from './payments.js';

/** Autopay pays the rents due on or after `autopayFromOn`, which is undefined while it is off. */
export function enableAutopay(lease, today) {
  lease.autopayFromOn = addDays(today, 1);
}

/** Starts the payment for the rent due on `dueOn`, which is before `today` after downtime. */
export function runAutopay(lease, dueOn, today) {
  lease.autopayFromOn = addDays(dueOn, 1);
  const dueCharges = lease.charges.filter((charge) => charge.dueOn <= dueOn);
  const amountCents = sumPayableCents(dueCharges, today);
  if (amountCents < MIN_PAYMENT_CENTS) return;
  const payment = { amountCents, method: 'ach', status: 'pending', paidOn: today };
  addPayment(lease, { ...payment, autopayDueOn: dueOn }, dueCharges, today);
}

/** Moves autopay from `lease` to its renewal, once, when the renewal has started. */
export function transferAutopay(lease, today) {
  const { renewal } = lease;
  if (!renewal || renewal.startOn > today || renewal.hasStarted) return;
  renewal.hasStarted = true;
  if (lease.autopayFromOn)
    renewal.autopayFromOn ??= getLatest(lease.autopayFromOn, renewal.activatedOn);
  lease.autopayFromOn = undefined;
}
