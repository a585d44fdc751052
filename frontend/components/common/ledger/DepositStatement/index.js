import { sumCents } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Card, KeyValue } from '@/components/ui';
import { getChargeTitle } from '../charge-text';

/** The itemized list of a settlement: the deposit, the `items` kept from it, and the rest. */
export default function DepositStatement({ heldCents, items, today, restLabel, children }) {
  const { t } = useTranslation('tenancy');
  return (
    <Card>
      <KeyValue label={t('ledger:kinds.deposit')} cents={heldCents} />
      {items.map((item) => (
        <KeyValue
          key={item.chargeId}
          label={getChargeTitle(item, today)}
          cents={-item.amountCents}
        />
      ))}
      <KeyValue label={restLabel} cents={heldCents - sumCents(items)} tone="good" />
      {children}
    </Card>
  );
}
