import { formatDate } from '@gablebook/rules/date-text.js';
import { getLeasePhase } from '@gablebook/rules/lease-terms.js';
import { useTranslation } from 'react-i18next';
import ThreadLinkRow from '@/components/common/messages/ThreadLinkRow';
import { Row, RowGroup } from '@/components/ui';
import ScreenTenantRow from '../../applications/ScreenTenantRow';
import LeaseStatusPill from '../LeaseStatusPill';
import LedgerLinkRow from '../LedgerLinkRow';
import NextStepRow from './NextStepRow';

/** The lease's status, and links to the screens that belong to it. */
export default function LeaseOverview({ lease }) {
  const { t } = useTranslation('leases');
  const hasJoinedTenant = lease.tenantIds.length > 0;
  return (
    <>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={lease.tenantNames}
          detail={t(`statusDetail.${getLeasePhase(lease)}`, {
            start: formatDate(lease.startOn),
            end: formatDate(lease.endOn),
            context: lease.monthToMonth ? 'monthToMonth' : undefined,
          })}
          lines={3}
        >
          <LeaseStatusPill status={lease.status} />
        </Row>
        {Boolean(lease.activatedOn) && <LedgerLinkRow lease={lease} />}
        {hasJoinedTenant && lease.status !== 'draft' && <ThreadLinkRow lease={lease} />}
        {hasJoinedTenant && lease.status === 'active' && <ScreenTenantRow lease={lease} />}
        {Boolean(lease.previousLeaseId) && (
          <Row
            icon="time-outline"
            tone="neutral"
            title={t('tenancy:previousLease')}
            detail={t('tenancy:previousLeaseDetail')}
            href={`/leases/${lease.previousLeaseId}`}
          />
        )}
      </RowGroup>
      <NextStepRow lease={lease} />
    </>
  );
}
