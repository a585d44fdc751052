import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getPayableCents } from '@/components/common/ledger/charge-amounts';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { FieldLayout, useField } from '@/components/fields';
import { ChoiceRow, Row, RowGroup } from '@/components/ui';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { formatShortDate, joinParts } from '@/services/formatting';

const INITIAL_ROW_COUNT = 6;

/** A restored draft's `chargeIds` may name charges that are no longer among the payable `charges`. */
export function filterChargeIds(chargeIds, charges) {
  if (!chargeIds || charges.length <= 1) return null;
  return charges.map(({ id }) => id).filter((id) => chargeIds.includes(id));
}

/** Checkboxes that limit a payment to some of `charges`. A null value means all of them. */
export default function ChargeIdsField({ name, charges, today }) {
  const { t } = useTranslation('ledger');
  const { value, onChange, error } = useField(name);
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(charges, INITIAL_ROW_COUNT);
  const selectedIds = filterChargeIds(value, charges) ?? charges.map(({ id }) => id);
  const areAllSelected = selectedIds.length === charges.length;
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
        {charges.length > INITIAL_ROW_COUNT && (
          <ChoiceRow
            role="checkbox"
            title={t('offlinePayment.allCharges', { count: charges.length })}
            selected={areAllSelected}
            onPress={() => onChange(areAllSelected ? [] : null)}
          />
        )}
        {visibleItems.map((charge) => (
          <ChoiceRow
            key={charge.id}
            role="checkbox"
            title={getChargeTitle(charge, today)}
            detail={joinParts(
              t('dueOn', { date: formatShortDate(charge.dueOn, today) }),
              formatMoney(getPayableCents(charge)),
            )}
            selected={selectedIds.includes(charge.id)}
            onPress={() => toggleCharge(charge.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Row title={t('moreCharges', { count: hiddenCount })} onPress={showMore} />
        )}
      </RowGroup>
    </FieldLayout>
  );
}
