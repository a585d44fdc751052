import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { placeName } from '@gablebook/rules/place.js';
import { notify } from '../notices/notify.js';

const KIND_NAMES = { rent: 'Rent', late_fee: 'Late fee', deposit: 'Deposit', other: 'Charge' };

function getChargeName({ kind, note }) {
  if (!note) return KIND_NAMES[kind];
  return kind === 'other' ? note : `${KIND_NAMES[kind]} (${note})`;
}

const describeCharge = (charge) =>
  `${getChargeName(charge)}, due ${formatDate(charge.dueOn)}: ${formatMoney(charge.amountCents)}`;

const aboutLedger = (lease, userIds, subject, text) => ({
  userIds,
  topic: 'payments',
  subject,
  text,
  link: `/ledger/${lease.id}`,
});

const notifyTenants = (ctx, lease, subject, text) =>
  notify(ctx, aboutLedger(lease, lease.tenantIds, subject, text));

export const notifyChargeAdded = (ctx, lease, charge) =>
  notifyTenants(
    ctx,
    lease,
    `New charge of ${formatMoney(charge.amountCents)} for ${placeName(lease)}`,
    `${describeCharge(charge)}.`,
  );

export const notifyChargeVoided = (ctx, lease, charge) =>
  notifyTenants(
    ctx,
    lease,
    `Charge of ${formatMoney(charge.amountCents)} removed for ${placeName(lease)}`,
    `You no longer owe this charge. ${describeCharge(charge)}.`,
  );

export const notifyChargeCredited = (ctx, lease, charge, { amountCents, note }) =>
  notifyTenants(
    ctx,
    lease,
    `Credit of ${formatMoney(amountCents)} for ${placeName(lease)}`,
    `${describeCharge(charge)}. Your landlord took ${formatMoney(amountCents)} off: ${note}`,
  );

export const notifySettlementUndone = (ctx, lease, { settledOn, heldCents }) =>
  notifyTenants(
    ctx,
    lease,
    `The deposit statement for ${placeName(lease)} is withdrawn`,
    `The statement of ${formatDate(settledOn)} had a mistake. Your deposit of ${formatMoney(heldCents)} counts as held again until it is settled anew.`,
  );

const OUTCOMES = {
  received: { subject: 'received', text: 'has been received.' },
  declined: { subject: 'failed', text: 'did not go through, so that amount is still owed.' },
  returned: { subject: 'returned', text: 'was returned, so that amount is owed again.' },
  bounced: { subject: 'bounced', text: 'bounced, so that amount is owed again.' },
  refunded: { subject: 'refunded', text: 'was paid back to you by your landlord.' },
  mistake: {
    subject: 'removed',
    text: 'was entered by mistake and has been removed from the ledger.',
  },
};

export function notifyPaymentOutcome(ctx, lease, payment) {
  const { amountCents, autopayDueOn, endReason, method, paidOn } = payment;
  const isLandlordRefund = method === 'offline' && endReason === 'returned';
  const outcome = OUTCOMES[isLandlordRefund ? 'refunded' : (endReason ?? 'received')];
  const what = `${autopayDueOn ? 'Autopay payment' : 'Payment'} of ${formatMoney(amountCents)}`;
  const payer = lease.tenants.find(({ userId }) => userId && userId === payment.payerId);
  const source = payer ? ` from ${payer.name}` : '';
  const autopayNote =
    autopayDueOn && endReason
      ? ' Autopay stays on, but does not try again before the next due date.'
      : '';
  // The landlord is not notified of their own offline entry, except for a bounced check.
  const notifiesLandlord = method !== 'offline' || endReason === 'bounced';
  return notify(
    ctx,
    aboutLedger(
      lease,
      notifiesLandlord ? [lease.ownerId, ...lease.tenantIds] : lease.tenantIds,
      `${what} ${outcome.subject}`,
      `${what}${source} for ${placeName(lease)}, dated ${formatDate(paidOn)}, ${outcome.text}${autopayNote}`,
    ),
  );
}

export function notifySettlement(ctx, lease, settlement, unpaidCents) {
  const { heldCents, appliedCents, returnedCents, items } = settlement;
  const lines = [
    `Deposit held: ${formatMoney(heldCents)}`,
    ...items.map((item) => `- ${describeCharge(item)}`),
    `Kept for charges: ${formatMoney(appliedCents)}`,
    `Returned to you by your landlord: ${formatMoney(returnedCents)}`,
  ];
  if (unpaidCents > 0) lines.push(`You still owe: ${formatMoney(unpaidCents)}`);
  return notifyTenants(
    ctx,
    lease,
    `Your deposit for ${placeName(lease)} is settled`,
    lines.join('\n'),
  );
}
