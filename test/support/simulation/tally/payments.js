import { getPayableCents, reduceCharge } from './charges.js';

export const MIN_PAYMENT_CENTS = 100;

const INCOME_CATEGORIES = {
  rent: 'rent',
  late_fee: 'late_fee',
  deposit: 'security_deposit',
  other: 'other_income',
};

export function sortForPayment(charges, paidOn) {
  const oldestFirst = charges.toSorted((first, second) => first.dueOn.localeCompare(second.dueOn));
  const listByKind = (isDue) =>
    ['rent', 'deposit', 'other'].flatMap((kind) =>
      oldestFirst.filter((charge) => charge.kind === kind && charge.dueOn <= paidOn === isDue),
    );
  const fees = oldestFirst.filter(({ kind }) => kind === 'late_fee');
  return [...listByKind(true), ...listByKind(false), ...fees];
}

/** Returns `{charge, cents}` for each of `orderedCharges` that gets a share of `amountCents`. */
export function splitAmount(amountCents, orderedCharges, today) {
  let remainingCents = amountCents;
  return orderedCharges.flatMap((charge) => {
    const cents = Math.min(remainingCents, getPayableCents(charge, today));
    remainingCents -= cents;
    return cents > 0 ? [{ charge, cents }] : [];
  });
}

/** Adds `payment` to `lease`, split over `charges`. */
export function addPayment(lease, payment, charges, today) {
  const { amountCents, paidOn } = payment;
  for (const { charge, cents } of splitAmount(amountCents, sortForPayment(charges, paidOn), today))
    reduceCharge(charge, { cents, date: paidOn, payment }, today);
  lease.payments.push(payment);
  return payment;
}

const STATUS_TRANSITIONS = {
  pending: { succeeded: 'succeeded', failed: 'failed', refunded: 'refunded' },
  succeeded: { failed: 'refunded', refunded: 'refunded' },
};

export function applyCallback(payment, reportedStatus, today) {
  payment.reportedStatuses = new Set(payment.reportedStatuses).add(reportedStatus);
  const status = STATUS_TRANSITIONS[payment.status]?.[reportedStatus];
  if (status) Object.assign(payment, { status, endedOn: status === 'succeeded' ? null : today });
}

export function reversePayment(payment, reason, today) {
  const isMistake = reason === 'mistake';
  Object.assign(payment, { status: isMistake ? 'failed' : 'refunded', endedOn: today, isMistake });
}

/** Returns the payments of `lease` and their returns, as `{category, date, cents}`. */
export const listIncome = (lease) =>
  lease.charges.flatMap(({ kind, reductions }) =>
    reductions.flatMap(({ payment, cents }) => {
      if (!['succeeded', 'refunded'].includes(payment?.status)) return [];
      const receipt = { category: INCOME_CATEGORIES[kind], date: payment.paidOn, cents };
      if (payment.status === 'succeeded') return [receipt];
      return [receipt, { ...receipt, date: payment.endedOn, cents: -cents }];
    }),
  );
