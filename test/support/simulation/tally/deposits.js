// `chain` is a lease and its renewals, oldest first.
import { isPaymentCounted, sumBy, sumReductions } from './charges.js';

export const listDepositCharges = (chain) =>
  chain.flatMap(({ charges }) => charges).filter(({ kind }) => kind === 'deposit');

/** Returns the deposit received less the deposit settled, which a reversal can make negative. */
export function getNetDepositCents(chain, asOf) {
  const paidCents = sumBy(listDepositCharges(chain), (charge) =>
    sumReductions(charge, ({ payment }) => payment && isPaymentCounted(payment, asOf)),
  );
  const alreadyHeldCents = sumBy(chain, (lease) =>
    lease.startOn <= asOf ? lease.alreadyHeldCents : 0,
  );
  const settledCents = sumBy(
    chain.flatMap(({ settlements }) => settlements),
    ({ date, heldCents, isUndone }) => (date <= asOf && !isUndone ? heldCents : 0),
  );
  return paidCents + alreadyHeldCents - settledCents;
}

export const listChainThrough = (lease) => lease.chain.slice(0, lease.chain.indexOf(lease) + 1);

export function getHeldCents(lease, asOf) {
  if (lease.renewal?.startOn <= asOf) return 0;
  const hasStarted = lease.startOn <= asOf;
  return Math.max(0, getNetDepositCents(hasStarted ? listChainThrough(lease) : [lease], asOf));
}
