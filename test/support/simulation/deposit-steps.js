// Each step sends a request, and applies it to the tally if it is accepted. It returns true if so.
import assert from 'node:assert/strict';
import { checkChange, checkOutcome, pickItem, sendWrite } from './simulation.js';
import { sumBy, sumPayableCents } from './tally/charges.js';
import { getHeldCents, listChainThrough } from './tally/deposits.js';
import { addPayment, reversePayment, sortForPayment, splitAmount } from './tally/payments.js';

const listChargesToSettle = ({ charges }) => charges.filter(({ kind }) => kind !== 'deposit');

export async function settleDeposit(simulation, step) {
  const { leases, today } = simulation;
  const leasesWithDeposit = leases.filter((lease) => getHeldCents(lease, today) > 0);
  const lease = pickItem(leasesWithDeposit, step.index) ?? pickItem(leases, step.index);
  const chain = listChainThrough(lease);
  const heldCents = getHeldCents(lease, today);
  const openCents = sumPayableCents(chain.flatMap(listChargesToSettle), today);
  const applyCents = Math.ceil((Math.min(heldCents, openCents) * step.percent) / 100);
  const response = await sendWrite(simulation, step, {
    path: `/leases/${lease.id}/deposit-settlement`,
    body: { applyCents },
    refusals: {
      payments_pending: chain
        .flatMap(({ payments }) => payments)
        .some(({ status }) => status === 'pending'),
      no_deposit_held: heldCents === 0,
      exceeds_deposit: applyCents > heldCents,
      exceeds_balance: applyCents > openCents,
    },
  });
  if (!response) return false;

  const itemizedCents = sumBy(response.items, ({ amountCents }) => amountCents);
  assert.deepEqual([itemizedCents, response.returnedCents], [applyCents, heldCents - applyCents]);
  lease.settlements.push({
    date: today,
    heldCents,
    payments: applyDeposit(chain, applyCents, today),
  });
  await checkChange(simulation, lease);
  return true;
}

/** Pays the last lease of `chain` first, and then the earlier ones. Returns a payment per lease. */
function applyDeposit(chain, applyCents, today) {
  const orderedCharges = [chain.slice(-1), chain.slice(0, -1)].flatMap((group) =>
    sortForPayment(group.flatMap(listChargesToSettle), today),
  );
  const shares = splitAmount(applyCents, orderedCharges, today);
  return chain.flatMap((lease) => {
    const charges = listChargesToSettle(lease);
    const amountCents = sumBy(shares, ({ charge, cents }) =>
      charges.includes(charge) ? cents : 0,
    );
    const payment = { amountCents, method: 'deposit', status: 'succeeded', paidOn: today };
    return amountCents > 0 ? [addPayment(lease, payment, charges, today)] : [];
  });
}

export async function undoSettlement(simulation, { index }) {
  const { landlord, leases, today } = simulation;
  const lease = pickItem(
    leases.filter(({ settlements }) => settlements.length > 0),
    index,
  );
  if (!lease) return false;
  const settlement = lease.settlements.at(-1);
  const response = await landlord.send('DELETE', `/leases/${lease.id}/deposit-settlement`);
  const isAccepted = checkOutcome(response, {
    not_settled: settlement.isUndone,
    renewed_since: lease.chain.some(
      ({ startOn, activatedOn }) => startOn > lease.startOn && activatedOn >= settlement.date,
    ),
  });
  if (!isAccepted) return false;

  settlement.isUndone = true;
  for (const payment of settlement.payments) reversePayment(payment, 'mistake', today);
  await checkChange(simulation, lease);
  return true;
}
