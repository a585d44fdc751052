import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { SwitchField } from '@/components/fields';
import { RowGroup } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';

/** A switch that makes a payment also cover `nextRent`, which is not a charge yet. */
export default function NextRentField({ name, nextRent, today, onValueChange }) {
  const { t } = useTranslation('ledger');
  return (
    <RowGroup>
      <SwitchField
        name={name}
        title={t('offlinePayment.withNextRent', { title: getChargeTitle(nextRent, today) })}
        detail={joinParts(
          t('dueOn', { date: formatShortDate(nextRent.dueOn, today) }),
          formatMoney(nextRent.amountCents),
        )}
        onValueChange={onValueChange}
      />
    </RowGroup>
  );
}
