import { subMinutes } from 'date-fns/subMinutes';
import { inTransaction } from '../../context.js';
import { matching, sql } from '../../db/sql.js';
import { found, invalid, refused } from '../../http/refusals.js';
import { queueJobs } from '../../jobs/queue.js';
import { callProvider } from '../../providers/calls.js';
import { gatewayOf } from '../../providers/payment-gateway.js';
import { lockLease } from '../leases/queries.js';
import { changeLedger } from '../ledger/change.js';
import { applyGatewayReport, enterCheckedPayment } from '../ledger/payments.js';
import { getPayment } from '../ledger/queries.js';
import { findPayoutAccount } from './methods.js';

/** The tenant's saved method, once it is clear that this lease can be paid online at all. */
export async function requirePaymentMethod(ctx, lease, paymentMethodRef) {
  gatewayOf(ctx);
  if (!(await findPayoutAccount(ctx, lease.ownerId))) {
    throw refused(
      'no_payout_account',
      'Your landlord has not set up online payments yet. Pay them directly for now.',
    );
  }
  if (!paymentMethodRef) throw invalid({ paymentMethodRef: 'Choose a bank account or a card.' });
  const saved = await ctx.db.first(sql`
    select * from payment_methods
    where user_id = ${ctx.user.id} and ref = ${paymentMethodRef} and method <> 'payout'`);
  return found(saved, 'payment method');
}

/** Reserves the amount in the ledger. Saving it queues the call to the gateway. */
export async function startOnlinePayment(ctx, { leaseId, amountCents, method, paymentMethodRef }) {
  const lease = await lockLease(ctx, leaseId);
  const saved = await requirePaymentMethod(ctx, lease, paymentMethodRef);
  if (saved.method !== method)
    throw invalid({ method: `That payment method is of the kind "${saved.method}".` });
  const fields = {
    amountCents,
    method,
    paymentMethodRef,
    methodLabel: saved.label,
    payerId: ctx.user.id,
    status: 'pending',
  };
  const payment = await changeLedger(ctx, lease, (ledger) => enterCheckedPayment(ledger, fields));
  return getPayment(ctx, payment.id);
}

/** An error leaves the outcome unknown, so the job is retried with an identical order. */
export async function sendPaymentToGateway(ctx, paymentId) {
  await pinPayoutRefs(ctx, { id: paymentId });
  const payment = await ctx.db.first(sql`
    select * from payments where id = ${paymentId} and status = 'pending' and processor_ref is null`);
  if (!payment) return;
  const { amountCents, method, paymentMethodRef, payoutRef } = payment;
  const order = { paymentId, amountCents, method, paymentMethodRef, payoutRef };
  const { processorRef, status = 'pending' } = payoutRef
    ? await callProvider(ctx, () => gatewayOf(ctx).createPayment(order))
    : { status: 'failed' };
  await inTransaction(ctx, (tx) => applyGatewayReport(tx, { paymentId, status, processorRef }));
}

/** Stores the landlord's payout account on the pending payments that match `filters` and have none. */
export const pinPayoutRefs = ({ db }, filters) =>
  db.run(sql`
    update payments p set payout_ref = m.ref
    from payment_methods m
    where m.user_id = p.owner_id and m.method = 'payout'
      and p.status = 'pending' and p.payout_ref is null ${matching('p', filters)}`);

/** Queues again the payments that the gateway has still not acknowledged. */
export async function resendUnsentPayments(ctx) {
  const unsent = await ctx.db.all(sql`
    select id from payments
    where status = 'pending' and processor_ref is null and created_at < ${subMinutes(ctx.now, 2)}`);
  await queueJobs(
    ctx,
    'sendPaymentToGateway',
    unsent.map(({ id }) => id),
  );
}
