import { END_OF_TIME, earlierOf, laterOf } from '../calendar.js';
import { stretchesOf } from './stretches.js';

/**
 * What each lease of one tenancy held as deposit, day by day. `leases` are a lease and its
 * renewals in order, and `movements` are `{leaseId, on, cents}`. A renewal takes over on its first
 * day, and whatever moves on an earlier lease after that moves the renewal's deposit.
 */
export function heldDepositStretches(leases, movements) {
  const inherited = [];
  return leases.flatMap((lease, index) => {
    const own = movements.filter(({ leaseId }) => leaseId === lease.id);
    const takenOver = inherited.map(({ on, cents }) => ({ on: laterOf(on, lease.startOn), cents }));
    const handedOverOn = leases[index + 1]?.startOn ?? END_OF_TIME;
    inherited.push(...own);
    return stretchesOf([...takenOver, ...own])
      .filter(({ fromOn }) => fromOn < handedOverOn)
      .map((held) => ({ ...held, lease, untilOn: earlierOf(held.untilOn, handedOverOn) }));
  });
}
