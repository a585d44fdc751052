import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Amount, Pill, Row, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { describeEntry } from './entry-text';

export default function HistoryRow({ entry, today, onPress }) {
  const { t } = useTranslation('ledger');
  const { amountCents, balanceCents, isCounted } = entry;
  // On a phone the text needs the icon's width.
  const isWide = useIsWide();
  const { statusLabel, icon, ...rowProps } = describeEntry(entry, today);
  return (
    <Row {...rowProps} icon={isWide ? icon : undefined} lines={3} onPress={onPress}>
      <Amount
        cents={amountCents}
        tone={isCounted && amountCents < 0 ? 'good' : undefined}
        struck={!isCounted && entry.payment?.status !== 'pending'}
      />
      {isCounted ? (
        <Text variant="caption" align="right">
          {t(balanceCents < 0 ? 'paidAhead' : 'runningBalance', {
            amount: formatMoney(Math.abs(balanceCents)),
          })}
        </Text>
      ) : (
        <Pill tone={rowProps.tone} label={statusLabel} />
      )}
    </Row>
  );
}
