import { plusDays } from '@gablebook/rules/calendar.js';
import { leaseOut, rentedUnit } from './rentals.js';
import { getTestServer } from './test-server.js';

export const enableAutopay = ({ tenant, lease }) =>
  tenant.put(`/leases/${lease.id}/autopay`, { active: true, paymentMethodRef: tenant.bankRef });

/** Signs a renewal at $1,100 that starts when `rental.lease` ends. `rental` includes its `server`. */
export const renewLease = (rental, terms) =>
  leaseOut(rental.server, rental, {
    previousLeaseId: rental.lease.id,
    startOn: plusDays(rental.lease.endOn, 1),
    rentCents: 110_000,
    ...terms,
  });

export const setCreditReporting = ({ tenant, lease }, active) =>
  tenant.put(`/leases/${lease.id}/credit-reporting`, { active });

/** Returns `rentedUnit`'s result plus its `server`, which closes when the test `t` ends. */
export async function createRental(t, terms, { property, ...serverOptions } = {}) {
  const server = await getTestServer(t, serverOptions);
  return { server, ...(await rentedUnit(server, terms, { property })) };
}
