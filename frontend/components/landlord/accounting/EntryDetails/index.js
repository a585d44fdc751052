import { formatDate } from '@gablebook/rules/date-text.js';
import { placeName } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import FileSection from '@/components/common/FileSection';
import { Amount, Button, Card, KeyValue, Pill, Row, RowGroup, Stack, Text } from '@/components/ui';
import { getTaxHint } from '../category-text';

export default function EntryDetails({ entry, onAddReceipt }) {
  const { t } = useTranslation('accounting');
  const taxHint = getTaxHint(entry.category);
  return (
    <>
      <Card variant="hero">
        <Stack gap="none">
          <Stack row spread>
            <Text variant="label">{t(`categories:${entry.category}`)}</Text>
            {entry.amountCents < 0 && <Pill tone="danger" label={t('returned')} />}
          </Stack>
          <Amount variant="hero" cents={entry.amountCents} />
          {taxHint && <Text variant="caption">{taxHint}</Text>}
        </Stack>
        <KeyValue label={t('date')} value={formatDate(entry.date)} />
        <KeyValue label={t('fields.property')} value={placeName(entry) || t('noProperty')} />
        {Boolean(entry.note) && <KeyValue label={t('fields.note')} value={entry.note} />}
      </Card>
      {Boolean(entry.workOrderId) && (
        <RowGroup>
          <Row
            icon="construct-outline"
            tone="warning"
            title={t('workOrderLink.title')}
            detail={t('workOrderLink.detail')}
            href={`/work-orders/${entry.workOrderId}`}
          />
        </RowGroup>
      )}
      {Boolean(entry.paymentId) && (
        <RowGroup>
          <Row
            icon="cash-outline"
            title={t('ledgerLink.title', { names: entry.tenantNames })}
            detail={t('ledgerLink.detail')}
            href={`/ledger/${entry.leaseId}`}
          />
        </RowGroup>
      )}
      {Boolean(entry.receiptUrl) && (
        <FileSection title={t('fields.receipt')} url={entry.receiptUrl} />
      )}
      {!entry.receiptUrl && onAddReceipt && (
        <Button
          variant="secondary"
          icon="receipt-outline"
          label={t('addReceipt')}
          onPress={onAddReceipt}
        />
      )}
    </>
  );
}
