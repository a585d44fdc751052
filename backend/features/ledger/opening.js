import { laterOf } from '@gablebook/rules/calendar.js';
import { changeLedger } from './change.js';
import { enterCharge, enterDepositMove } from './entries.js';
import { depositCarriedOver, rebuildHeldDeposits } from './held-deposits.js';

/** Starts the ledger of a lease that has just become active: its deposit, and any rent due. */
export async function openLedger(ctx, lease) {
  const amountCents = Math.max(0, lease.depositCents - (await depositCarriedOver(ctx, lease)));
  await changeLedger(ctx, lease, (ledger) => {
    if (lease.depositHeld) enterDepositMove(ledger, 'already_held', amountCents, lease.startOn);
    else if (amountCents > 0) {
      enterCharge(ledger, {
        kind: 'deposit',
        amountCents,
        dueOn: laterOf(lease.startOn, ledger.today),
      });
    }
  });
  if (lease.previousLeaseId) await rebuildHeldDeposits(ctx, [lease.tenancyId]);
}
