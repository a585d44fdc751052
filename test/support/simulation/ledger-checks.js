import assert from 'node:assert/strict';
import { assertFields } from '../assert-fields.js';
import {
  getCreditedCents,
  getPaidCents,
  getPendingCents,
  getUnpaidCents,
  isPaymentCounted,
  sumBy,
  sumDueCents,
} from './tally/charges.js';
import { getHeldCents } from './tally/deposits.js';
import { isAfterEnd, listRentCharges } from './tally/leases.js';

export const fetchLedger = ({ landlord }, lease) => landlord.get(`/leases/${lease.id}/ledger`);

/** Checks the invariants of the server's ledger of `lease`, and compares it with the tally. */
export async function checkLedger(simulation, lease) {
  const ledger = await fetchLedger(simulation, lease);
  checkOneRentPerPeriod(ledger);
  checkOneFeePerRent(ledger);
  checkNoChargeBelowZero(ledger);
  checkCharges(ledger, lease, simulation.today);
  checkPayments(ledger, lease);
  checkTotals(ledger, lease, simulation.today);
}

function checkOneRentPerPeriod({ charges }) {
  const rents = charges.filter(({ periodStart }) => periodStart);
  for (let index = 1; index < rents.length; index += 1)
    assert.ok(rents[index - 1].periodEnd < rents[index].periodStart, 'Rent periods overlap');
}

function checkOneFeePerRent({ charges }) {
  const fees = charges.filter(({ rentChargeId, status }) => rentChargeId && status !== 'void');
  assert.equal(new Set(fees.map(({ rentChargeId }) => rentChargeId)).size, fees.length);
}

function checkNoChargeBelowZero({ charges, payments, allocations, credits }) {
  const reductions = [...allocations, ...credits].map((row) => ({
    ...row,
    date: row.appliedOn ?? row.creditedOn,
    payment: payments.find(({ id }) => id === row.paymentId),
  }));
  for (const { chargeId, date: asOf } of reductions) {
    const counted = reductions.filter(
      (other) =>
        other.chargeId === chargeId &&
        other.date <= asOf &&
        (!other.payment || isPaymentCounted(other.payment, asOf)),
    );
    const { amountCents } = charges.find(({ id }) => id === chargeId);
    const unpaidCents = amountCents - sumBy(counted, (reduction) => reduction.amountCents);
    assert.ok(unpaidCents >= 0, `Charge ${chargeId} is at ${unpaidCents} cents as of ${asOf}`);
  }
}

/** Compares the charges that are not void, and copies the server's ids to the tally. */
function checkCharges(ledger, lease, today) {
  const findPeriodStart = (id) => ledger.charges.find((charge) => charge.id === id)?.periodStart;
  const actualCharges = sortByKey(
    ledger.charges.filter(({ status }) => status !== 'void'),
    (charge) => [charge.kind, charge.note ?? findPeriodStart(charge.rentChargeId ?? charge.id)],
  );
  const expectedCharges = sortByKey(
    lease.charges.filter(({ isVoid }) => !isVoid),
    (charge) => [charge.kind, charge.note ?? (charge.rent ?? charge).days?.[0]],
  );
  assert.deepEqual(
    actualCharges.map(describeCharge),
    expectedCharges.map((charge) =>
      describeCharge({
        ...charge,
        paidCents: getPaidCents(charge),
        pendingCents: getPendingCents(charge),
        creditedCents: getCreditedCents(charge, today),
      }),
    ),
  );
  expectedCharges.forEach((charge, index) => (charge.id = actualCharges[index].id));
}

const sortByKey = (items, getKey) =>
  items.toSorted((first, second) => getKey(first).join().localeCompare(getKey(second).join()));

const describeCharge = ({ kind, dueOn, amountCents, paidCents, pendingCents, creditedCents }) =>
  `${kind} ${dueOn} ${amountCents}: paid ${paidCents}, pending ${pendingCents}, credited ${creditedCents}`;

/** Compares the payments, and copies the ids of those that autopay started to the tally. */
function checkPayments(ledger, lease) {
  const describePayments = ({ payments }) =>
    payments.map(({ paidOn, amountCents, status }) => `${paidOn} ${amountCents} ${status}`).sort();
  assert.deepEqual(describePayments(ledger), describePayments(lease));
  for (const { id, autopayDueOn } of ledger.payments.filter((payment) => payment.autopayDueOn))
    lease.payments.find((payment) => payment.autopayDueOn === autopayDueOn).id = id;
}

export function checkTotals(totals, lease, today) {
  const { charges } = lease;
  const rentsAfterEnd = listRentCharges(lease).filter((rent) => isAfterEnd(lease, rent));
  assertFields(totals, {
    balanceCents: sumBy(charges, (charge) => getUnpaidCents(charge, today)),
    dueCents: sumDueCents(charges, today),
    pendingCents: sumBy(charges, getPendingCents),
    depositHeldCents: getHeldCents(lease, today),
    owedBackCents: sumBy(rentsAfterEnd, getPaidCents),
  });
}
