import { balanceOf } from '@gablebook/rules/ledger/allocation.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { placeName } from '@gablebook/rules/place.js';
import { refused } from '../../http/refusals.js';
import { lockLease } from '../leases/queries.js';
import { landlordNameOf } from '../leases/tenants.js';
import { loadLedgers } from '../ledger/load.js';
import { notify } from '../notices/notify.js';

/** Notifies a lease's tenants of what is past due today and not covered by a pending payment. */
export async function sendOverdueReminder(ctx, leaseId) {
  const lease = await lockLease(ctx, leaseId);
  const [{ charges }] = await loadLedgers(ctx, [lease]);
  const overdueCharges = charges.filter(({ dueOn }) => dueOn < lease.today);
  const { payableCents, pendingCents } = balanceOf(overdueCharges, lease.today);
  if (payableCents === 0) {
    throw refused(
      'nothing_overdue',
      pendingCents > 0
        ? 'A pending payment already covers everything past due.'
        : 'Nothing is past due on this lease today.',
    );
  }
  if (lease.tenantIds.length === 0) {
    throw refused(
      'no_tenant_account',
      'No tenant on this lease has joined Gablebook yet. Invite them from the lease first.',
    );
  }
  const amount = formatMoney(payableCents);
  const pendingNote =
    pendingCents > 0 ? ` That is besides the ${formatMoney(pendingCents)} already on its way.` : '';
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'reminders',
    subject: `${amount} is past due for ${placeName(lease)}`,
    text: `${landlordNameOf(lease)} reminds you that ${amount} is past due for ${placeName(lease)}.${pendingNote}`,
    link: `/ledger/${lease.id}`,
  });
  return { leaseId, amountCents: payableCents, recipientCount: lease.tenantIds.length };
}
