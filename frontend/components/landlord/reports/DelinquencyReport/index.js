import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { DELINQUENCY_COLUMNS } from '@gablebook/rules/reports/delinquency.js';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import BreakdownSheet from '../BreakdownSheet';
import ReportList from '../ReportList';
import ReportRows from '../ReportRows';
import RowDetailsSheet from '../RowDetailsSheet';
import AgingCard from './AgingCard';
import { SORT_KEYS, VIEW_KEYS, createColumns } from './columns';
import DebtCard from './DebtCard';
import { useDebtActions } from './useDebtActions';

const getPressProps = (row) => ({ href: `/ledger/${row.leaseId}` });

export default memo(function DelinquencyReport({ report }) {
  const { t } = useTranslation('reports');
  const sheet = useSheet();
  const getActions = useDebtActions(sheet);
  const columns = useMemo(() => createColumns(report), [report]);
  const { rows, totals } = report;

  const openDetails = (row) =>
    sheet.open(RowDetailsSheet, {
      row,
      columns: DELINQUENCY_COLUMNS,
      actions: [...getActions(row), { label: t('openLedger'), ...getPressProps(row) }],
    });
  const openColumn = ({ key, title }) =>
    sheet.open(BreakdownSheet, {
      title,
      subtitle: formatMoney(totals[key]),
      rows: rows.filter((row) => row[key] > 0),
      formatValue: (row) => formatMoney(row[key]),
      getPressProps,
    });
  const rangeBanner = report.from && (
    <Banner
      text={t('delinquency.rangeNote', { date: formatDate(report.from) })}
      action={{
        label: t('delinquency.includeOlder'),
        onPress: () => router.setParams({ from: undefined }),
      }}
    />
  );

  return (
    <>
      {rows.length === 0 ? (
        <ReportList
          report={report}
          ListHeaderComponent={rangeBanner}
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('delinquency.empty.title')}
              text={t('delinquency.empty.text')}
            />
          }
        />
      ) : (
        <ReportRows
          report={report}
          title={t('delinquency.leaseCount', { count: rows.length })}
          columns={columns}
          sortKeys={SORT_KEYS}
          views={Object.entries(VIEW_KEYS).map(([value, keys]) => ({
            value,
            keys,
            label: t(`delinquency.views.${value}`),
          }))}
          getRowKey={(row) => row.leaseId}
          getPressProps={getPressProps}
          onOpenDetails={openDetails}
          renderCard={(row) => (
            <DebtCard
              row={row}
              today={report.today}
              detail={formatClampedPlace(row)}
              actions={getActions(row)}
              onOpenDetails={() => openDetails(row)}
              {...getPressProps(row)}
            />
          )}
        >
          {rangeBanner}
          <AgingCard totals={totals} onOpenColumn={openColumn} />
        </ReportRows>
      )}
      {sheet.element}
    </>
  );
});
