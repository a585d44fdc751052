// Each step sends requests, and applies the accepted ones to the tally. It returns true if it did.
import { checkChange, pickItem, sendWrite } from './simulation.js';
import * as autopay from './tally/autopay.js';
import { getPayableCents, sumPayableCents } from './tally/charges.js';
import { addDays } from './tally/dates.js';
import { addRent, findNextRent } from './tally/leases.js';
import * as payments from './tally/payments.js';
import { getLastDay } from './tally/rent.js';

const getPaymentCents = (payableCents, percent) =>
  Math.max(payments.MIN_PAYMENT_CENTS, Math.ceil((payableCents * percent) / 100));

const pickLeaseWithBalance = ({ leases, today }, index) =>
  pickItem(
    leases.filter(({ charges }) => sumPayableCents(charges, today) > 0),
    index,
  ) ?? pickItem(leases, index);

function pickPayment({ leases }, index, isCandidate) {
  const candidates = leases.flatMap((lease) =>
    lease.payments
      .filter((payment) => payment.id && isCandidate(payment))
      .map((payment) => ({ lease, payment })),
  );
  return pickItem(candidates, index);
}

export async function payOnline(simulation, step) {
  const { server, today } = simulation;
  const lease = pickLeaseWithBalance(simulation, step.index);
  const { tenant, paymentMethodRef } = lease.unit;
  const payableCents = sumPayableCents(lease.charges, today);
  const amountCents = getPaymentCents(payableCents, step.percent);
  const response = await sendWrite(simulation, step, {
    client: await server.signIn(tenant.email),
    path: '/payments',
    body: { leaseId: lease.id, amountCents, method: 'ach', paymentMethodRef },
    refusals: { exceeds_balance: amountCents > payableCents },
  });
  if (!response) return false;

  const payment = { id: response.id, amountCents, method: 'ach', status: 'pending', paidOn: today };
  payments.addPayment(lease, payment, lease.charges, today);
  await server.finishWork();
  await checkChange(simulation, lease);
  return true;
}

export async function enableAutopay(simulation, { index }) {
  const { server, leases, today } = simulation;
  const activeLeases = leases.filter((candidate) => getLastDay(candidate) >= today);
  const lease = pickItem(activeLeases, index);
  if (!lease) return false;
  const { tenant, paymentMethodRef } = lease.unit;
  const client = await server.signIn(tenant.email);
  await client.put(`/leases/${lease.id}/autopay`, { active: true, paymentMethodRef });

  autopay.enableAutopay(lease, today);
  await checkChange(simulation, lease);
  return true;
}

export async function recordPayment(simulation, step) {
  const { today } = simulation;
  const { withNextRent, chargeIndex } = step;
  const lease = pickLeaseWithBalance(simulation, step.index);
  const openCharges = lease.charges.filter(
    (charge) => charge.id && getPayableCents(charge, today) > 0,
  );
  const chosenCharge = chargeIndex === null ? undefined : pickItem(openCharges, chargeIndex);
  const charges = chosenCharge ? [chosenCharge] : [...lease.charges];
  const nextRent = withNextRent ? findNextRent(lease, today) : undefined;
  const payableCents = sumPayableCents(charges, today) + (nextRent?.amountCents ?? 0);
  const fields = {
    amountCents: getPaymentCents(payableCents, step.percent),
    method: 'offline',
    paidOn: addDays(today, -step.daysBack),
  };
  const response = await sendWrite(simulation, step, {
    path: '/payments',
    body: {
      ...fields,
      leaseId: lease.id,
      chargeIds: chosenCharge && [chosenCharge.id],
      withNextRent,
    },
    refusals: {
      no_more_rent: withNextRent && !nextRent,
      exceeds_balance: fields.amountCents > payableCents,
    },
  });
  if (!response) return false;

  if (nextRent) charges.push(addRent(lease, nextRent));
  const payment = {
    ...fields,
    id: response.id,
    status: 'succeeded',
    enteredOn: today,
    chosenCharge,
  };
  payments.addPayment(lease, payment, charges, today);
  await checkChange(simulation, lease);
  return true;
}

export async function sendCallbacks(simulation, { index, statuses }) {
  const target =
    pickPayment(simulation, index, ({ status }) => status === 'pending') ??
    pickPayment(simulation, index, ({ method }) => method === 'ach');
  if (!target) return false;

  for (const status of statuses) {
    await simulation.server.gatewayReports(target.payment, status);
    payments.applyCallback(target.payment, status, simulation.today);
    await checkChange(simulation, target.lease);
  }
  return true;
}

export async function reversePayment(simulation, step) {
  const target = pickPayment(simulation, step.index, ({ method }) => method === 'offline');
  if (!target) return false;
  const { lease, payment } = target;
  const response = await sendWrite(simulation, step, {
    path: `/payments/${payment.id}/reverse`,
    body: { reason: step.reason },
    refusals: { already_reversed: payment.status !== 'succeeded' },
  });
  if (!response) return false;

  payments.reversePayment(payment, step.reason, simulation.today);
  await checkChange(simulation, lease);
  return true;
}
