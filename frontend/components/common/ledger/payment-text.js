import { t } from 'i18next';

export const getPaymentMethodText = ({ method, methodLabel }) =>
  methodLabel ?? t(`ledger:methods.${method}`);

/** Returns the locale key of how a payment ended. Only a landlord's refund returns an offline one. */
export const getPaymentEndKey = ({ method, endReason }) =>
  method === 'offline' && endReason === 'returned' ? 'refunded' : endReason;
