import { buildLedgerHistory } from '@gablebook/rules/ledger/history.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import ChargeDetailSheet from '../ChargeDetailSheet';
import PaymentDetailSheet from '../PaymentDetailSheet';
import HistoryRow from './HistoryRow';

const INITIAL_ROW_COUNT = 24;

/** The ledger's entries with a running balance, newest first. Pressing one opens its details. */
export default function LedgerHistory({ ledger }) {
  const { t } = useTranslation('ledger');
  const sheet = useSheet();
  const entries = useMemo(() => buildLedgerHistory(ledger).reverse(), [ledger]);
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(entries, INITIAL_ROW_COUNT);
  const openDetails = ({ charge, payment }) =>
    charge
      ? sheet.open(ChargeDetailSheet, { charge, ledger, openSheet: sheet.open })
      : sheet.open(PaymentDetailSheet, { payment, ledger, openSheet: sheet.open });
  return (
    <Section title={t('history')}>
      <RowGroup>
        {entries.length === 0 && (
          <Row
            icon="receipt-outline"
            tone="neutral"
            title={t('empty.title')}
            detail={t('empty.text')}
          />
        )}
        {visibleItems.map((entry) => (
          <HistoryRow
            key={entry.id}
            entry={entry}
            today={ledger.today}
            onPress={() => openDetails(entry)}
          />
        ))}
        {hiddenCount > 0 && (
          <Row title={t('earlierEntries', { count: hiddenCount })} onPress={showMore} />
        )}
      </RowGroup>
      {sheet.element}
    </Section>
  );
}
