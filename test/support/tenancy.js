import assert from 'node:assert/strict';
import { enterPaperLease } from '../../dev/acting/steps.js';
import { rentedUnit, usualTerms } from './rentals.js';
import { getTestServer } from './test-server.js';

/**
 * Returns `rentedUnit`'s result with its `server` and shortcuts for the tenancy routes. The lease
 * is signed on `signedOn`, the clock then moves to `today`, and online payments stay pending.
 */
export async function createTenancy(t, { signedOn, today = '2027-03-01', ...terms } = {}) {
  const server = await getTestServer(t, { now: signedOn });
  await server.setProviders({ payments: 'hold' });
  const rental = await rentedUnit(server, terms);
  await server.travelTo(today);
  const { landlord, lease, unit } = rental;
  return {
    ...rental,
    server,
    getLedger: ({ id } = lease) => landlord.get(`/leases/${id}/ledger`),
    findCharge: async (kind, dueOn) =>
      (await rental.ledger()).charges.find(
        (charge) => charge.kind === kind && (!dueOn || charge.dueOn === dueOn),
      ),
    endLease: (endOn, { id } = lease) => landlord.post(`/leases/${id}/end`, { endOn }),
    renewLease: (changes) =>
      enterPaperLease(landlord, usualTerms(unit, { previousLeaseId: lease.id, ...changes })),
    settleDeposit: (applyCents, { id } = lease) =>
      landlord.post(`/leases/${id}/deposit-settlement`, { applyCents }),
    reversePayment: ({ id }, reason) => landlord.post(`/payments/${id}/reverse`, { reason }),
  };
}

/** Asserts that `sendRequest` fails with 409 and `code`, and leaves the ledger unchanged. */
export async function assertRefused({ server, getLedger }, sendRequest, code) {
  await server.finishWork();
  const ledgerBefore = await getLedger();
  await assert.rejects(sendRequest, { status: 409, code });
  assert.deepEqual(await getLedger(), ledgerBefore);
}

/** Returns the charges of `ledger` that are not void, as `[kind, dueOn, amountCents]`. */
export const listCharges = (ledger) =>
  ledger.charges
    .filter(({ status }) => status !== 'void')
    .map(({ kind, dueOn, amountCents }) => [kind, dueOn, amountCents]);
