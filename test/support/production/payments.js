import { dateIn, plusDays } from '@gablebook/rules/calendar.js';
import { rentedUnit } from '../rentals.js';

/**
 * Creates a lease whose only charge is `balanceCents`. It starts in the future, so that no rent or
 * late fee depends on the real date.
 */
export async function createRentalWithBalance(server, balanceCents) {
  const startOn = plusDays(dateIn('UTC', server.clock.now()), 60);
  const rental = await rentedUnit(server, { startOn, endOn: plusDays(startOn, 364) });
  await rental.charge(balanceCents);
  return rental;
}

export const seedBalance = (deployment, balanceCents) =>
  deployment.withLocalServer((server) => createRentalWithBalance(server, balanceCents));

/** Sends the tenant's payment. Returns `{status, body}`, with status 0 if the connection fails. */
export function sendPayment(server, { tenant, lease }, amountCents, idempotencyKey) {
  const body = { leaseId: lease.id, amountCents, method: 'ach', paymentMethodRef: tenant.bankRef };
  return server
    .createClient(tenant)
    .send('POST', '/payments', body, { 'idempotency-key': idempotencyKey })
    .catch(() => ({ status: 0 }));
}

export const getLedger = (server, { landlord, lease }) =>
  server.createClient(landlord).get(`/leases/${lease.id}/ledger`);

export const createIdempotencyKeys = (prefix, count) =>
  Array.from({ length: count }, (unused, index) => `${prefix} ${index}`);
