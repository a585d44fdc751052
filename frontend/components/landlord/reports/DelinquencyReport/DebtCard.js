import { formatMoney } from '@gablebook/rules/money.js';
import { KIND_COLUMNS } from '@gablebook/rules/reports/delinquency.js';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Stack, Text } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';
import RowCard from '../RowCard';

/** `actions` hold the props of the buttons below the card's figures. */
export default function DebtCard({ row, today, actions, ...cardProps }) {
  const { t } = useTranslation('reports', { keyPrefix: 'delinquency' });
  const kindAmounts = KIND_COLUMNS.map(
    ({ key, title }) => row[key] > 0 && `${title} ${formatMoney(row[key])}`,
  );
  return (
    <RowCard
      title={row.tenantNames}
      cents={row.totalCents}
      tone="danger"
      footer={actions.map((action) => (
        <Button key={action.label} grow compact variant="quiet" {...action} />
      ))}
      {...cardProps}
    >
      <Stack row wrap gap="sm">
        <Pill
          tone={row.totalCents === row.days1To30Cents ? 'warning' : 'danger'}
          label={t('daysLate', { count: row.daysLate })}
        />
        {row.isFormerTenant && <Pill label={t('formerTenant')} />}
        {row.pendingCents > 0 && (
          <Pill tone="info" label={t('pending', { amount: formatMoney(row.pendingCents) })} />
        )}
      </Stack>
      <Stack gap="none">
        <Text variant="caption">{joinParts(...kindAmounts)}</Text>
        <Text variant="caption">
          {row.lastPaymentOn
            ? t('lastPayment', {
                amount: formatMoney(row.lastPaymentCents),
                date: formatShortDate(row.lastPaymentOn, today),
              })
            : t('noPayment')}
        </Text>
      </Stack>
    </RowCard>
  );
}
