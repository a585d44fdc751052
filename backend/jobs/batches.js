import { groupBy, splitIntoBatches } from '@gablebook/rules/lists.js';
import { inTransaction } from '../context.js';
import { lockLandlord } from '../db/locks.js';

// Large enough to share each statement's cost, small enough that a payment never waits long.
const BATCH_SIZE = 100;

/**
 * Runs `work(ctx, ids)` over rows of `{id, ownerId}`, a batch at a time, each in a transaction
 * that holds its landlord's lock. A failed batch is retried row by row, so one bad row holds up
 * no other. Two servers may be given the same rows, so `work` must check that it is still needed.
 */
export async function runInLandlordBatches(ctx, rows, work) {
  for (const [ownerId, ownerRows] of groupBy(rows, (row) => row.ownerId)) {
    const ids = ownerRows.map(({ id }) => id);
    for (const batch of splitIntoBatches(ids, BATCH_SIZE))
      await runBatch(ctx, ownerId, batch, work);
  }
}

async function runBatch(ctx, ownerId, ids, work) {
  try {
    await inTransaction(ctx, async (tx) => {
      await lockLandlord(tx.db, ownerId);
      await work(tx, ids);
    });
  } catch (error) {
    if (ids.length === 1) ctx.log.error({ err: error, id: ids[0] }, 'scheduled work failed');
    else for (const id of ids) await runBatch(ctx, ownerId, [id], work);
  }
}
