import { plusDays } from '@gablebook/rules/calendar.js';
import { leaseOut } from './rentals.js';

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
