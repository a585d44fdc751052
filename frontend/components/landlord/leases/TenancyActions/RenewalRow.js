import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import LeaseStatusPill from '../LeaseStatusPill';

/** Links to the `renewal` of `lease`, or without one to the form that drafts it. */
export default function RenewalRow({ lease, renewal }) {
  const { t } = useTranslation('tenancy');
  if (!renewal) {
    return (
      <Row
        icon="refresh-outline"
        title={t('renewal.title')}
        detail={t('renewal.detail')}
        href={`/leases/${lease.id}/renew`}
      />
    );
  }
  return (
    <Row
      chevron
      icon="refresh-outline"
      title={t('renewal.existing')}
      detail={t('renewal.existingDetail', {
        amount: formatMoney(renewal.rentCents),
        date: formatDate(renewal.startOn),
      })}
      href={`/leases/${renewal.id}`}
    >
      <LeaseStatusPill status={renewal.status} />
    </Row>
  );
}
