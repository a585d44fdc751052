import { useTranslation } from 'react-i18next';
import { getOrderRowProps } from '@/components/common/work-orders/appearance';
import { Amount, QueryBoundary, Row, RowGroup, Section } from '@/components/ui';
import { combineQueries, usePagedQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import { joinParts } from '@/services/formatting';
import { goToTab } from '@/services/navigation';
import { getWorkOrderSummary, listWorkOrders } from '@/store/endpoints/work-orders';
import { describeProgress } from '../order-text';

const MAX_ROWS = 5;

export default function UnitWorkOrders({ unit }) {
  const { t } = useTranslation('workOrders');
  const query = combineQueries(
    usePagedQuery(listWorkOrders, { unitId: unit.id, limit: MAX_ROWS }),
    useScreenQuery(getWorkOrderSummary, { unitId: unit.id }),
  );
  const newOrderHref = `/work-orders/new?propertyId=${unit.propertyId}&unitId=${unit.id}`;
  return (
    <Section title={t('unit.title')} action={{ label: t('new'), href: newOrderHref }}>
      <QueryBoundary query={query}>
        {([orders, summary]) => (
          <RowGroup>
            {orders.map((order) => (
              <Row
                key={order.id}
                lines={2}
                {...getOrderRowProps(
                  order,
                  joinParts(t(`status.${order.status}`), describeProgress(order)),
                )}
              />
            ))}
            {orders.length === 0 ? (
              <Row icon="construct-outline" tone="neutral" title={t('unit.empty')} />
            ) : (
              <Row
                chevron
                title={t('unit.spend')}
                detail={t('unit.seeAll', { count: summary.createdCount })}
                href={`/work-orders?unitId=${unit.id}`}
                navigate={goToTab}
              >
                <Amount cents={summary.spendCents} />
              </Row>
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
