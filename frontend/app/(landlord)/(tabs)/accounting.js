import { buildReportFileName } from '@gablebook/rules/reports/file-name.js';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EntryFilters from '@/components/landlord/accounting/EntryFilters';
import EntryRow from '@/components/landlord/accounting/EntryRow';
import EntrySheet from '@/components/landlord/accounting/EntrySheet';
import EntryTotals from '@/components/landlord/accounting/EntryTotals';
import { useEntryFilters } from '@/components/landlord/accounting/useEntryFilters';
import { usePortfolio } from '@/components/landlord/accounting/usePortfolio';
import { ListScreen } from '@/components/ui';
import { useCsvExport } from '@/hooks/useCsvExport';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';
import { useSheet } from '@/hooks/useSheet';
import { listEntries } from '@/store/endpoints/accounting';

const getPreviousTabName = ({ routes, history }) =>
  routes.find(({ key }) => key === history.at(-2)?.key)?.name;

export default function AccountingScreen() {
  const { t } = useTranslation('accounting');
  const { filters, hasFilters, setFilters, clearFilters } = useEntryFilters();
  const { properties, today } = usePortfolio();
  const propertyName = properties.find(({ id }) => id === filters.propertyId)?.name;
  const sectionBackHref = useSectionBackHref();
  const isFromReport = useNavigationState(getPreviousTabName) === 'reports';
  const sheet = useSheet();
  const csvExport = useCsvExport();
  const query = usePagedQuery(listEntries, filters);
  const totals = query.firstPage?.totals;
  const hasEntries = totals?.entryCount > 0;

  const openEntrySheet = () => sheet.open(EntrySheet, { filters });
  const exportEntries = () =>
    csvExport.run({
      url: '/transactions.csv',
      params: filters,
      fileName: buildReportFileName('entries', { ...filters, propertyName }, 'csv'),
    });
  const emptyKey = hasFilters ? 'noResults' : 'empty';

  return (
    <>
      <ListScreen
        back={isFromReport ? '/reports' : sectionBackHref}
        title={t('navigation:accounting')}
        subtitle={totals && t('entryCount', { count: totals.entryCount })}
        actions={[
          hasEntries && {
            icon: 'download-outline',
            label: t('exportCsv'),
            busy: csvExport.isPending,
            onPress: exportEntries,
          },
          {
            icon: 'add',
            primary: true,
            label: t(filters.type === 'income' ? 'add.income' : 'add.expense'),
            onPress: openEntrySheet,
          },
        ]}
        query={query}
        empty={{
          icon: hasFilters ? 'search-outline' : 'wallet-outline',
          title: t(`${emptyKey}.title`),
          text: t(`${emptyKey}.text`),
          action: {
            label: t(`${emptyKey}.action`),
            onPress: hasFilters ? clearFilters : openEntrySheet,
          },
        }}
        renderItem={(entry) => <EntryRow entry={entry} today={today} />}
      >
        <EntryFilters filters={filters} today={today} onChange={setFilters} />
        {hasEntries && <EntryTotals totals={totals} isStale={query.isStale} />}
      </ListScreen>
      {sheet.element}
    </>
  );
}
