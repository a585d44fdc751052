import { useTranslation } from 'react-i18next';
import { Amount, Row, RowGroup } from '@/components/ui';
import { goToTab } from '@/services/navigation';

export default function UnpostedCostsRow({ report: { unpostedCosts, propertyId } }) {
  const { t } = useTranslation('reports', { keyPrefix: 'income' });
  if (unpostedCosts.workOrderCount === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="construct-outline"
        tone="warning"
        title={t('unposted')}
        detail={t('unpostedNote', { count: unpostedCosts.workOrderCount })}
        href={`/work-orders?unposted=true${propertyId ? `&propertyId=${propertyId}` : ''}`}
        navigate={goToTab}
      >
        <Amount cents={unpostedCosts.amountCents} />
      </Row>
    </RowGroup>
  );
}
