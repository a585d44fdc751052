import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Segments, Stack } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import ReportList from '../ReportList';
import IncomeSummary from './IncomeSummary';
import { buildSections, listGroups } from './statement';
import StatementCards from './StatementCards';
import StatementTable from './StatementTable';
import UnpostedCostsRow from './UnpostedCostsRow';

export default memo(function IncomeReport({ report }) {
  const { t } = useTranslation('reports');
  const [selectedMonth, setSelectedMonth] = useState(null);
  const Statement = useIsWide() ? StatementTable : StatementCards;
  const sections = buildSections(report);
  const summary = (
    <>
      <IncomeSummary
        report={report}
        sections={sections}
        selectedMonth={selectedMonth}
        onSelectMonth={setSelectedMonth}
      />
      <UnpostedCostsRow report={report} />
    </>
  );

  if (report.categories.length === 0) {
    const action = { label: t('income.empty.action'), href: '/accounting' };
    return (
      <ReportList
        report={report}
        ListHeaderComponent={<Stack>{summary}</Stack>}
        ListEmptyComponent={
          <EmptyState
            icon="wallet-outline"
            title={t('income.empty.title')}
            text={t('income.empty.text')}
            action={action}
          />
        }
      />
    );
  }
  const viewOptions = ['month', 'property'].map((value) => ({
    value,
    label: t(`income.views.${value}`),
  }));
  return (
    <Statement
      report={report}
      sections={sections}
      groups={listGroups(report)}
      selectedIndex={report.months?.findIndex(({ month }) => month === selectedMonth) ?? -1}
      onClearSelection={() => setSelectedMonth(null)}
      viewSelector={
        <Segments
          label={t('view')}
          options={viewOptions}
          value={report.by}
          onChange={(by) => router.setParams({ by })}
        />
      }
    >
      {summary}
    </Statement>
  );
});
