import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { getPayableCents, hasPayments } from '@/components/common/ledger/charge-amounts';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { ConfirmSheet } from '@/components/modals';
import { joinParts } from '@/services/formatting';
import { voidCharge } from '@/store/endpoints/ledger';
import CreditSheet from './CreditSheet';

/** Returns the menu items that correct `charge`. */
export function getChargeActions(charge, today, openSheet) {
  if (charge.status === 'void') return [];
  const subtitle = joinParts(formatMoney(charge.amountCents), getChargeTitle(charge, today));
  const confirmVoid = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'ban-outline',
      title: t('ledger:voidCharge.question'),
      subtitle,
      text: t(charge.periodStart ? 'ledger:voidCharge.rentText' : 'ledger:voidCharge.text'),
      confirmLabel: t('ledger:voidCharge.title'),
      onConfirm: (mutate) => mutate(voidCharge, { id: charge.id }),
    });
  return [
    getPayableCents(charge) > 0 && {
      icon: 'pricetag-outline',
      tone: 'info',
      title: t('ledger:credit.title'),
      detail: t('ledger:credit.detail'),
      onPress: () => openSheet(CreditSheet, { charge, subtitle }),
    },
    !hasPayments(charge) && {
      icon: 'ban-outline',
      tone: 'danger',
      title: t('ledger:voidCharge.title'),
      detail: t('ledger:voidCharge.detail'),
      onPress: confirmVoid,
    },
  ];
}
