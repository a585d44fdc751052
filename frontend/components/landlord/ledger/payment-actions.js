import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { ConfirmSheet } from '@/components/modals';
import { joinParts } from '@/services/formatting';
import { reversePayment } from '@/store/endpoints/ledger';

const REVERSAL_STYLES = {
  mistake: { icon: 'arrow-undo-outline', tone: 'warning' },
  bounced: { icon: 'alert-circle-outline', tone: 'danger' },
  refunded: { icon: 'return-down-back-outline', tone: 'info' },
};

/** Returns the menu items that reverse `payment`. Only one that the landlord recorded has any. */
export function getPaymentActions(payment, openSheet) {
  const { id, method, status, fromDeposit, amountCents, paidOn, note } = payment;
  if (method !== 'offline' || status !== 'succeeded' || fromDeposit) return [];
  return Object.entries(REVERSAL_STYLES).map(([reason, { icon, tone }]) => {
    const getText = (key) => t(`ledger:reversals.${reason}.${key}`);
    const confirmReversal = () =>
      openSheet(ConfirmSheet, {
        danger: true,
        icon,
        title: getText('question'),
        subtitle: joinParts(formatMoney(amountCents), formatDate(paidOn), note),
        text: getText('text'),
        confirmLabel: getText('title'),
        onConfirm: (mutate) => mutate(reversePayment, { id, reason }),
      });
    return {
      icon,
      tone,
      title: getText('title'),
      detail: getText('detail'),
      onPress: confirmReversal,
    };
  });
}
