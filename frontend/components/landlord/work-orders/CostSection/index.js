import { useTranslation } from 'react-i18next';
import FileGallery from '@/components/common/FileGallery';
import { Amount, Button, Pill, Row, RowGroup, Section, Stack, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { formatShortDate, joinParts } from '@/services/formatting';
import { postCosts } from '@/store/endpoints/work-orders';
import BillSheet from '../BillSheet';
import CostSheet from '../CostSheet';
import UnpostedPill from '../UnpostedPill';
import styles from './styles';

export default function CostSection({ order, openSheet }) {
  const { t } = useTranslation('workOrders');
  const post = useAction((mutate) => mutate(postCosts, { id: order.id }));
  const openCostSheet = (cost) => openSheet(CostSheet, { order, cost, openSheet });
  // Accounting lets an expense's note be cleared, which leaves its line without a description.
  const costs = order.costs.map((cost) => ({
    ...cost,
    description: cost.description || t(`categories:${cost.category}`),
  }));
  const canPost = order.unpostedCents > 0;
  const canBill = Boolean(order.leaseId) && order.costCents > order.billedCents;
  return (
    <Section title={t('costs.title')} action={{ label: t('costs.add'), onPress: openCostSheet }}>
      <RowGroup>
        {costs.length === 0 && (
          <Row
            icon="receipt-outline"
            tone="neutral"
            title={t('costs.empty')}
            detail={t('costs.emptyDetail')}
          />
        )}
        {costs.map((cost) => (
          <Row
            key={cost.id}
            lines={2}
            title={cost.description}
            detail={joinParts(
              formatShortDate(cost.paidOn, order.today),
              t(`categories:${cost.category}`),
              !cost.transactionId && t('filters.unposted'),
            )}
            onPress={() => openCostSheet(cost)}
          >
            <Amount cents={cost.amountCents} />
          </Row>
        ))}
        {costs.length > 0 && <CostTotal order={order} />}
        {order.bills.map(({ leaseId, tenantNames, amountCents }) => (
          <Row
            key={leaseId}
            chevron
            title={t('bill.billed')}
            detail={tenantNames}
            href={`/ledger/${leaseId}`}
          >
            <Amount cents={amountCents} />
          </Row>
        ))}
      </RowGroup>
      {(canPost || canBill) && (
        <Stack row wrap>
          {canPost && (
            <Button
              grow
              compact
              variant={order.closedOn ? 'primary' : 'secondary'}
              label={t('costs.post')}
              busy={post.isPending}
              onPress={post.run}
            />
          )}
          {canBill && (
            <Button
              grow
              compact
              variant="secondary"
              label={t('bill.title')}
              onPress={() => openSheet(BillSheet, { order })}
            />
          )}
        </Stack>
      )}
    </Section>
  );
}

function CostTotal({ order }) {
  const { t } = useTranslation('workOrders');
  const receiptUrls = new Set(order.costs.map(({ receiptUrl }) => receiptUrl).filter(Boolean));
  return (
    <Stack style={styles.total}>
      <Stack row wrap>
        {order.unpostedCents > 0 ? (
          <UnpostedPill cents={order.unpostedCents} />
        ) : (
          <Pill tone="good" label={t('costs.posted')} />
        )}
        <Amount variant="heading" cents={order.costCents} style={styles.totalAmount} />
      </Stack>
      {receiptUrls.size > 0 && <Text variant="label">{t('costs.receipts')}</Text>}
      <FileGallery urls={[...receiptUrls]} title={t('costs.receipt')} />
    </Stack>
  );
}
