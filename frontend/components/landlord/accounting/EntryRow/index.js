import { formatClampedPlace } from '@gablebook/rules/place.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Icon, Row, RowGroup, Stack, Text } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';

const TYPE_STYLES = {
  income: { icon: 'arrow-down', tone: 'good' },
  expense: { icon: 'arrow-up', tone: 'warning' },
};

function EntryRow({ entry, today }) {
  const { t } = useTranslation('accounting');
  const signedCents = entry.type === 'income' ? entry.amountCents : -entry.amountCents;
  const description = joinParts(
    entry.amountCents < 0 && t('returned'),
    entry.tenantNames ?? entry.note,
  );
  return (
    <RowGroup>
      <Row
        {...TYPE_STYLES[entry.type]}
        title={t(`categories:${entry.category}`)}
        detail={joinParts(formatClampedPlace(entry), description)}
        lines={2}
        href={`/accounting/${entry.id}`}
      >
        <Amount cents={signedCents} tone={signedCents > 0 ? 'good' : undefined} />
        <Stack row gap="xs">
          {Boolean(entry.receiptUrl) && (
            <Stack role="img" aria-label={t('hasReceipt')}>
              <Icon name="receipt-outline" size={14} />
            </Stack>
          )}
          <Text variant="caption">{formatShortDate(entry.date, today)}</Text>
        </Stack>
      </Row>
    </RowGroup>
  );
}

export default memo(EntryRow);
