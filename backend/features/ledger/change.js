import { refused } from '../../http/refusals.js';
import { listTenancyLeases } from '../leases/queries.js';
import { catchUp } from './catch-up.js';
import { loadLedgers } from './load.js';
import { saveLedgers } from './save.js';

/**
 * Lets `change(ledger)` work on a lease's ledger, and saves the result. The caller holds the
 * landlord's lock. The ledger is caught up before, so that nothing depends on whether the schedule
 * has run yet, and after, so that fees follow from the change at once.
 */
export async function changeLedger(ctx, lease, change) {
  if (!lease.activatedOn) {
    throw refused('lease_not_active', 'This lease has no ledger until everyone has signed it.');
  }
  const [ledger] = await loadLedgers(ctx, [lease]);
  catchUp(ledger);
  const result = change(ledger);
  catchUp(ledger);
  await saveLedgers(ctx, [ledger]);
  return result;
}

/** Brings ledgers up to today. The caller holds their landlord's lock. */
export async function catchUpLedgers(ctx, leases) {
  const ledgers = await loadLedgers(ctx, leases);
  ledgers.forEach(catchUp);
  await saveLedgers(ctx, ledgers);
}

/** Catches up every lease in the renewal chain of `lease`, since they share one deposit. */
export async function catchUpTenancy(ctx, lease) {
  await catchUpLedgers(ctx, await listTenancyLeases(ctx, lease));
}
