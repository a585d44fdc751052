// A charge has `reductions`, each `{date, cents}` with the `payment` it is from, or none for a credit.
import { listDays } from './dates.js';

export const sumBy = (items, getCents) => items.reduce((sum, item) => sum + getCents(item), 0);

export const sumReductions = (charge, isIncluded) =>
  sumBy(charge.reductions.filter(isIncluded), ({ cents }) => cents);

const sumByStatus = (charge, status) =>
  sumReductions(charge, ({ payment }) => payment?.status === status);

export const getPaidCents = (charge) => sumByStatus(charge, 'succeeded');

export const getPendingCents = (charge) => sumByStatus(charge, 'pending');

export const getCreditedCents = (charge, asOf) =>
  sumReductions(charge, ({ payment, date }) => !payment && date <= asOf);

export const hasPayments = (charge) => getPaidCents(charge) + getPendingCents(charge) > 0;

export const isPaymentCounted = ({ status, paidOn, endedOn }, asOf) =>
  paidOn <= asOf && (status === 'succeeded' || (status === 'refunded' && asOf < endedOn));

export function getUnpaidCents(charge, asOf) {
  const isCounted = ({ payment, date }) =>
    date <= asOf && (!payment || isPaymentCounted(payment, asOf));
  return charge.isVoid ? 0 : charge.amountCents - sumReductions(charge, isCounted);
}

export const getPayableCents = (charge, asOf) =>
  getUnpaidCents(charge, asOf) -
  sumReductions(charge, ({ payment, date }) => payment?.status === 'pending' && date <= asOf);

export const sumPayableCents = (charges, today) =>
  sumBy(charges, (charge) => getPayableCents(charge, today));

export const sumDueCents = (charges, asOf) =>
  sumBy(charges, (charge) => (charge.dueOn <= asOf ? getUnpaidCents(charge, asOf) : 0));

export function addCharge(lease, fields) {
  const charge = { ...fields, isVoid: false, reductions: [] };
  lease.charges.push(charge);
  return charge;
}

/** Counts each of `cents` from the first day, from `date` on, after which the charge has room for it. */
export function reduceCharge(charge, { cents, date, payment }, today) {
  const days = listDays(date, today);
  const payableByDay = days.map((day) => getPayableCents(charge, day));
  let countedCents = 0;
  days.forEach((day, index) => {
    const addedCents = Math.min(cents, ...payableByDay.slice(index)) - countedCents;
    if (addedCents <= 0) return;
    charge.reductions.push({ date: day, cents: addedCents, payment });
    countedCents += addedCents;
  });
}
