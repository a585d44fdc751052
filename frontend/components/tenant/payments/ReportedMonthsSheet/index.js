import { formatMonth } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/modals';
import { KeyValue } from '@/components/ui';

export default function ReportedMonthsSheet({ reports, onClose }) {
  const { t } = useTranslation('autopay');
  return (
    <Sheet
      icon="calendar-outline"
      tone="info"
      title={t('credit.months.title')}
      subtitle={t('credit.months.subtitle')}
      onClose={onClose}
    >
      {reports.map(({ month, amountCents }) => (
        <KeyValue key={month} label={formatMonth(month)} cents={amountCents} />
      ))}
    </Sheet>
  );
}
