// Each step sends a request, and applies it to the tally if it is accepted. It returns true if so.
import { checkChange, pickItem, sendWrite } from './simulation.js';
import * as charges from './tally/charges.js';
import { addDays } from './tally/dates.js';
import { addRent, findNextRent } from './tally/leases.js';

/** A charge has an `id` once the server has created it, which a skipped schedule delays. */
function pickOpenCharge({ leases, today }, index) {
  const candidates = leases.flatMap((lease) =>
    lease.charges
      .filter((charge) => charge.id && charges.getUnpaidCents(charge, today) > 0)
      .map((charge) => ({ lease, charge })),
  );
  return pickItem(candidates, index) ?? {};
}

export async function addCharge(simulation, step) {
  const lease = pickItem(simulation.leases, step.index);
  const fields = {
    kind: step.kind,
    amountCents: step.amountCents,
    dueOn: addDays(simulation.today, step.dueOffsetDays),
    note: `Manual charge ${lease.charges.length}`,
  };
  await sendWrite(simulation, step, { path: '/charges', body: { ...fields, leaseId: lease.id } });

  charges.addCharge(lease, fields);
  await checkChange(simulation, lease);
  return true;
}

export async function creditCharge(simulation, step) {
  const { today } = simulation;
  const { lease, charge } = pickOpenCharge(simulation, step.index);
  if (!charge) return false;
  const payableCents = charges.getPayableCents(charge, today);
  const cents = Math.max(1, Math.ceil((payableCents * step.percent) / 100));
  const response = await sendWrite(simulation, step, {
    path: `/charges/${charge.id}/credits`,
    body: { amountCents: cents, note: 'Concession' },
    refusals: { exceeds_balance: cents > payableCents },
  });
  if (!response) return false;

  charges.reduceCharge(charge, { cents, date: today }, today);
  await checkChange(simulation, lease);
  return true;
}

export async function voidCharge(simulation, step) {
  const { lease, charge } = pickOpenCharge(simulation, step.index);
  if (!charge) return false;
  const response = await sendWrite(simulation, step, {
    path: `/charges/${charge.id}/void`,
    refusals: { charge_has_payments: charges.hasPayments(charge) },
  });
  if (!response) return false;

  charge.isVoid = true;
  await checkChange(simulation, lease);
  return true;
}

export async function createNextRent(simulation, step) {
  const { server, leases, today } = simulation;
  const lease = pickItem(leases, step.index);
  const rent = findNextRent(lease, today);
  const response = await sendWrite(simulation, step, {
    client: step.isTenant ? await server.signIn(lease.unit.tenant.email) : undefined,
    path: `/leases/${lease.id}/next-rent`,
    refusals: { no_more_rent: !rent, too_early: step.isTenant && rent?.dueOn > addDays(today, 10) },
  });
  if (!response) return false;

  addRent(lease, rent);
  await checkChange(simulation, lease);
  return true;
}
