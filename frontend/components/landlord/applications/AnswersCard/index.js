import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Banner, Card, KeyValue } from '@/components/ui';

export default function AnswersCard({ application }) {
  const { t } = useTranslation('applications');
  const { fullName, dob, monthlyIncomeCents, rentCents, employer, priorAddress } = application;
  if (!dob) return <Banner icon="mail-outline" text={t('answers.awaited', { name: fullName })} />;

  // Rounded down, so that 2.96 does not appear to meet a rule of three times the rent.
  const multiple = (Math.floor((monthlyIncomeCents * 10) / rentCents) / 10).toFixed(1);
  return (
    <Card>
      <KeyValue label={t('fields.dob')} value={formatDate(dob)} />
      <KeyValue label={t('fields.income')} cents={monthlyIncomeCents} />
      <KeyValue
        label={t('answers.incomeToRent')}
        value={t('answers.incomeMultiple', { multiple, rent: formatMoney(rentCents) })}
      />
      <KeyValue label={t('fields.employer')} value={employer || t('answers.notGiven')} />
      <KeyValue label={t('fields.priorAddress')} value={priorAddress} />
    </Card>
  );
}
