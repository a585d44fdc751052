// Amounts derived from a charge as the API returns it.

export const getUnpaidCents = ({ amountCents, paidCents, creditedCents }) =>
  amountCents - paidCents - creditedCents;

/** Returns the unpaid amount that no pending payment has reserved. */
export const getPayableCents = (charge) => getUnpaidCents(charge) - charge.pendingCents;

export const getPayableCharges = (charges) =>
  charges.filter((charge) => charge.status === 'open' && getPayableCents(charge) > 0);

/** Returns the total of the `payableCharges` due by `today`, or of all of them if none is due. */
export function getDefaultPaymentCents(payableCharges, today) {
  const dueCharges = payableCharges.filter((charge) => charge.dueOn <= today);
  const charges = dueCharges.length > 0 ? dueCharges : payableCharges;
  return charges.reduce((totalCents, charge) => totalCents + getPayableCents(charge), 0);
}
