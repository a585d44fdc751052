import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { useField } from '@/components/fields';
import { RowGroup, SwitchRow } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';

/** A switch that makes a payment also cover `nextRent`, which is not a charge yet. */
export default function NextRentField({ name, nextRent, today, onValueChange }) {
  const { t } = useTranslation('ledger');
  const { value, onChange } = useField(name);

  function handleChange(isIncluded) {
    onChange(isIncluded);
    onValueChange(isIncluded);
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('offlinePayment.withNextRent', { title: getChargeTitle(nextRent, today) })}
        detail={joinParts(
          t('dueOn', { date: formatShortDate(nextRent.dueOn, today) }),
          formatMoney(nextRent.amountCents),
        )}
        value={value}
        onChange={handleChange}
      />
    </RowGroup>
  );
}
