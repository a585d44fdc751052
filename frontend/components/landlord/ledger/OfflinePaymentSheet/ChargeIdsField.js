import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getPayableCents } from '@/components/common/ledger/charge-amounts';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { FieldLayout, useField } from '@/components/fields';
import { ChoiceRow, RowGroup } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';

/** Checkboxes that limit a payment to some of `charges`. A null value means all of them. */
export default function ChargeIdsField({ name, charges, today }) {
  const { t } = useTranslation('ledger');
  const { value, onChange, error } = useField(name);
  const selectedIds = value ?? charges.map(({ id }) => id);
  const toggleCharge = (chargeId) =>
    onChange(
      selectedIds.includes(chargeId)
        ? selectedIds.filter((id) => id !== chargeId)
        : [...selectedIds, chargeId],
    );
  return (
    <FieldLayout
      label={t('offlinePayment.charges')}
      hint={t('offlinePayment.chargesHint')}
      error={error}
    >
      <RowGroup>
        {charges.map((charge) => (
          <ChoiceRow
            key={charge.id}
            role="checkbox"
            title={getChargeTitle(charge)}
            detail={joinParts(
              t('dueOn', { date: formatShortDate(charge.dueOn, today) }),
              formatMoney(getPayableCents(charge)),
            )}
            selected={selectedIds.includes(charge.id)}
            onPress={() => toggleCharge(charge.id)}
          />
        ))}
      </RowGroup>
    </FieldLayout>
  );
}
