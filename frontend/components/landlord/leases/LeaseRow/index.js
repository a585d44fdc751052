import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components/ui';
import LeaseStatusPill from '../LeaseStatusPill';

export default function LeaseRow({ lease, showUnit }) {
  const { t } = useTranslation('leases');
  const term = t(lease.monthToMonth ? 'openTerm' : 'fixedTerm', {
    start: formatDate(lease.startOn),
    end: formatDate(lease.endOn),
  });
  return (
    <Row
      title={lease.tenantNames}
      detail={showUnit ? `${formatClampedPlace(lease)}\n${term}` : term}
      lines={3}
      href={`/leases/${lease.id}`}
    >
      <LeaseStatusPill status={lease.status} />
      {lease.dueCents > 0 && (
        <Text variant="tiny" tone="danger">
          {t('amountDue', { amount: formatMoney(lease.dueCents) })}
        </Text>
      )}
    </Row>
  );
}
