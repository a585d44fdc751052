import { previewEnding } from '@gablebook/rules/ledger/ending.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getPayableCents } from '@/components/common/ledger/charge-amounts';
import { getChargeTitle } from '@/components/common/ledger/charge-text';
import { SwitchField } from '@/components/fields';
import { Banner, Card, KeyValue, RowGroup } from '@/components/ui';
import { formatShortDate } from '@/services/formatting';

/** Shows what ending `lease` on `endOn` does to its rent, and offers the credit for unused days. */
export default function EndingPreview({ lease, ledger: { charges, today }, endOn }) {
  const { t } = useTranslation('tenancy');
  const { lastRent, removedCents, owedBackCents, unusedDays } = previewEnding(
    lease,
    charges,
    endOn,
  );
  const creditCents = unusedDays
    ? Math.min(unusedDays.amountCents, getPayableCents(unusedDays.charge))
    : 0;
  return (
    <>
      <Card>
        {lastRent ? (
          <KeyValue
            label={t('ending.lastRent', { date: formatShortDate(lastRent.dueOn, today) })}
            cents={lastRent.amountCents}
          />
        ) : (
          <KeyValue label={t('ending.noRent')} cents={0} />
        )}
        {removedCents > 0 && <KeyValue label={t('ending.removed')} cents={-removedCents} />}
        {owedBackCents > 0 && (
          <KeyValue label={t('ending.owedBack')} cents={owedBackCents} tone="warning" />
        )}
      </Card>
      {creditCents > 0 && (
        <RowGroup>
          <SwitchField
            name="creditUnusedDays"
            title={t('ending.credit', { count: unusedDays.dayCount })}
            detail={t('ending.creditDetail', {
              amount: formatMoney(creditCents),
              title: getChargeTitle(unusedDays.charge, today),
            })}
          />
        </RowGroup>
      )}
      {unusedDays?.amountCents > creditCents && (
        <Banner
          text={t('ending.unusedDaysPaid', {
            count: unusedDays.dayCount,
            amount: formatMoney(unusedDays.amountCents - creditCents),
          })}
        />
      )}
    </>
  );
}
