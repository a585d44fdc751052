import { formatMonth } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import AutopayRow from '../AutopayRow';
import CreditReportingRow from '../CreditReportingRow';
import ReportedMonthsSheet from '../ReportedMonthsSheet';

export default function RentOptions({ lease }) {
  const { t } = useTranslation('autopay');
  const sheet = useSheet();
  const { active: isEnrolled, lastReportedMonth, reports } = lease.creditReporting;
  const isLeaseActive = lease.status === 'active';
  // After the lease ends its last month is still to be reported, so opting out must stay possible.
  const hasCreditSwitch = isLeaseActive || isEnrolled;
  if (!hasCreditSwitch && reports.length === 0) return null;
  return (
    <>
      <RowGroup>
        {isLeaseActive && <AutopayRow lease={lease} />}
        {hasCreditSwitch && <CreditReportingRow lease={lease} />}
        {reports.length > 0 && (
          <Row
            icon="calendar-outline"
            tone="info"
            title={t('credit.months.count', { count: reports.length })}
            detail={t('credit.months.latest', { month: formatMonth(lastReportedMonth) })}
            onPress={() => sheet.open(ReportedMonthsSheet, { reports })}
          />
        )}
      </RowGroup>
      {sheet.element}
    </>
  );
}
