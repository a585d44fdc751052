import { RENT_ROLL_COLUMNS } from '@gablebook/rules/reports/rent-roll.js';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { joinParts } from '@/services/formatting';
import { goToTab } from '@/services/navigation';
import BreakdownSheet from '../BreakdownSheet';
import { formatCell } from '../report-text';
import ReportList from '../ReportList';
import ReportRows from '../ReportRows';
import RowDetailsSheet from '../RowDetailsSheet';
import { SORT_KEYS, VIEW_KEYS, createColumns } from './columns';
import RentRollCard from './RentRollCard';
import RentRollSummary from './RentRollSummary';

export default memo(function RentRollReport({ report }) {
  const { t } = useTranslation('reports');
  const sheet = useSheet();
  const columns = useMemo(() => createColumns(report), [report]);

  const openDetails = (row) =>
    sheet.open(RowDetailsSheet, {
      row,
      columns: RENT_ROLL_COLUMNS,
      actions: [
        row.leaseId && { label: t('openLedger'), href: `/ledger/${row.leaseId}` },
        ...row.otherLeaseIds.map((id) => ({
          label: t('rentRoll.openOtherLedger'),
          href: `/ledger/${id}`,
        })),
        row.status !== 'archived' && {
          label: t('rentRoll.openUnit'),
          href: `/units/${row.unitId}`,
        },
      ],
    });
  // A row links straight to the ledger when all of its figures come from that one.
  const getPressProps = (row) =>
    row.leaseId && row.otherLeaseIds.length === 0
      ? { href: `/ledger/${row.leaseId}` }
      : { onPress: () => openDetails(row) };
  const openFigure = ({ label, figure, note, includesRow, formatValue }) =>
    sheet.open(BreakdownSheet, {
      title: label,
      subtitle: joinParts(figure, note),
      rows: report.rows.filter(includesRow),
      formatValue,
      getPressProps,
    });

  if (report.rows.length === 0) {
    const action = { label: t('rentRoll.empty.action'), href: '/properties', navigate: goToTab };
    return (
      <ReportList
        report={report}
        ListEmptyComponent={
          <EmptyState
            icon="business-outline"
            title={t('rentRoll.empty.title')}
            text={t('rentRoll.empty.text')}
            action={action}
          />
        }
      />
    );
  }
  return (
    <>
      <ReportRows
        report={report}
        title={t('rentRoll.unitCount', { count: report.totals.units })}
        columns={columns}
        sortKeys={SORT_KEYS}
        views={Object.entries(VIEW_KEYS).map(([value, keys]) => ({
          value,
          keys,
          label: t(`rentRoll.views.${value}`),
        }))}
        getRowKey={(row) => row.unitId}
        getPressProps={getPressProps}
        onOpenDetails={openDetails}
        renderCard={(row) => (
          <RentRollCard
            row={row}
            title={formatCell(columns.unitLabel, row)}
            onOpenDetails={() => openDetails(row)}
            {...getPressProps(row)}
          />
        )}
      >
        <RentRollSummary report={report} onOpenFigure={openFigure} />
      </ReportRows>
      {sheet.element}
    </>
  );
});
