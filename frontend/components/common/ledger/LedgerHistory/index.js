import { compareDates } from '@gablebook/rules/calendar.js';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '@/components/ui';
import ChargeRow from './ChargeRow';
import PaymentRow from './PaymentRow';

export default function LedgerHistory({ ledger: { charges, payments, today } }) {
  const { t } = useTranslation('ledger');
  const entries = [
    ...charges.map((charge) => ({ date: charge.dueOn, charge })),
    ...payments.map((payment) => ({ date: payment.paidOn, payment })),
  ];
  const newestFirst = entries.sort((a, b) => compareDates(a.date, b.date)).reverse();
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
        {newestFirst.map(({ charge, payment }) =>
          charge ? (
            <ChargeRow key={charge.id} charge={charge} today={today} />
          ) : (
            <PaymentRow key={payment.id} payment={payment} today={today} />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
