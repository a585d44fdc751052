import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { formatShortDate, joinParts } from '@/services/formatting';
import { getUnpaidCents } from '../charge-amounts';
import { getChargeTitle } from '../charge-text';
import { PAYMENT_STATUS_STYLES } from '../payment-status';
import { getPaymentEndKey, getPaymentMethodText } from '../payment-text';

const KIND_ICONS = {
  rent: 'home-outline',
  late_fee: 'alarm-outline',
  deposit: 'shield-checkmark-outline',
  other: 'receipt-outline',
};

function getChargeStateText(charge) {
  if (charge.status === 'void') return t(`ledger:voidReasons.${charge.voidReason}`);
  if (charge.status === 'paid') return t(charge.paidCents > 0 ? 'ledger:paid' : 'ledger:credited');
  const unpaidCents = getUnpaidCents(charge);
  return unpaidCents === charge.amountCents
    ? t('ledger:unpaid')
    : t('ledger:amountLeft', { amount: formatMoney(unpaidCents) });
}

const describeCharge = ({ charge }, today) => ({
  icon: KIND_ICONS[charge.kind],
  tone: charge.status === 'open' ? 'warning' : 'neutral',
  title: getChargeTitle(charge, today),
  detail: joinParts(
    t('ledger:dueOn', { date: formatShortDate(charge.dueOn, today) }),
    getChargeStateText(charge),
  ),
  statusLabel: t('ledger:void'),
});

const describeCredit = ({ date, charge, credit, isCounted }, today) => ({
  icon: 'pricetag-outline',
  tone: isCounted ? 'info' : 'neutral',
  title: t('ledger:creditOn', { title: getChargeTitle(charge, today) }),
  detail: joinParts(formatShortDate(date, today), credit.note),
  statusLabel: t('ledger:void'),
});

function describePayment({ payment }, today) {
  const { status, endReason, endedOn, fromDeposit } = payment;
  const isUndone = endReason === 'mistake';
  return {
    ...PAYMENT_STATUS_STYLES[status],
    ...(status === 'refunded' && PAYMENT_STATUS_STYLES.succeeded),
    ...((isUndone || status === 'refunded') && { tone: 'neutral' }),
    title: t(payment.autopayDueOn ? 'ledger:autopayPayment' : 'ledger:payment'),
    detail: joinParts(
      formatShortDate(payment.paidOn, today),
      !fromDeposit && !payment.note && getPaymentMethodText(payment),
      payment.note,
      endedOn &&
        t(`ledger:paymentEnds.${getPaymentEndKey(payment)}`, {
          date: formatShortDate(endedOn, today),
        }),
    ),
    statusLabel: t(isUndone ? 'ledger:undone' : `ledger:paymentStatus.${status}`),
  };
}

const describeReturn = ({ date, payment }, today) => ({
  ...PAYMENT_STATUS_STYLES.refunded,
  title: t(`ledger:returnTitles.${getPaymentEndKey(payment)}`),
  detail: joinParts(
    formatShortDate(date, today),
    t('ledger:paymentOf', { date: formatShortDate(payment.paidOn, today) }),
  ),
});

const DESCRIBERS_BY_TYPE = {
  charge: describeCharge,
  credit: describeCredit,
  payment: describePayment,
  return: describeReturn,
};

/** Returns `{icon, tone, title, detail}` of a history entry, and its `statusLabel` while not counted. */
export const describeEntry = (entry, today) => DESCRIBERS_BY_TYPE[entry.type](entry, today);
