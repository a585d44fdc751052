import { useTranslation } from 'react-i18next';
import { getSigningRows } from '@/components/common/documents/signing-rows';
import { Row, RowGroup, Section } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { getApplicationAlerts } from '../../applications/home-alerts';
import { getLeaseAlerts } from '../../leases/home-alerts';
import { getOverdueAlerts } from '../../reports/home-alerts';
import { getWorkOrderAlerts } from '../../work-orders/home-alerts';
import { getSetupAlerts } from './setup-alerts';

// Each takes `(home, user)` and returns an array of `Row` props with an `id`. Most urgent first.
const ALERT_SOURCES = [
  getWorkOrderAlerts,
  getSigningRows,
  getOverdueAlerts,
  getApplicationAlerts,
  getSetupAlerts,
  getLeaseAlerts,
];
const INITIAL_ROW_COUNT = 8;

export default function AlertList({ home }) {
  const { t } = useTranslation('home');
  const user = useUser();
  const alerts = ALERT_SOURCES.flatMap((getAlerts) => getAlerts(home, user));
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(alerts, INITIAL_ROW_COUNT);
  return (
    <Section title={t('alerts.title')}>
      <RowGroup>
        {alerts.length === 0 && (
          <Row
            icon="checkmark-circle-outline"
            title={t('alerts.none')}
            detail={t('alerts.noneDetail')}
          />
        )}
        {visibleItems.map(({ id, ...rowProps }) => (
          <Row key={id} lines={2} {...rowProps} />
        ))}
        {hiddenCount > 0 && (
          <Row title={t('alerts.more', { count: hiddenCount })} onPress={showMore} />
        )}
      </RowGroup>
    </Section>
  );
}
