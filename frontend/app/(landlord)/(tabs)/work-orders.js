import { CSV_FILE_NAME } from '@gablebook/rules/work-orders/csv.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FilterBar from '@/components/landlord/work-orders/FilterBar';
import { useOrderFilters } from '@/components/landlord/work-orders/FilterBar/useOrderFilters';
import OrderBoard from '@/components/landlord/work-orders/OrderBoard';
import OrderList from '@/components/landlord/work-orders/OrderList';
import { Segments } from '@/components/ui';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useIsWide } from '@/hooks/useIsWide';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getWorkOrderOverview } from '@/store/endpoints/work-orders';

const LAYOUTS = ['board', 'list'];

export default function WorkOrdersScreen() {
  const { t } = useTranslation('workOrders');
  const { status } = useQueryParams();
  const [layout, setLayout] = useState(status ? 'list' : 'board');
  const isWide = useIsWide();
  const showsBoard = isWide && layout === 'board';
  const filterState = useOrderFilters();
  const { filters } = filterState;
  const overviewQuery = useScreenQuery(getWorkOrderOverview, filters);
  const medianDays = overviewQuery.data?.recentMedianDays;
  const csvExport = useCsvExport();

  const exportCsv = () =>
    csvExport.run({
      url: '/work-orders.csv',
      params: showsBoard ? filters : { ...filters, status },
      fileName: CSV_FILE_NAME,
    });

  const screenProps = {
    title: t('navigation:work-orders'),
    subtitle: typeof medianDays === 'number' && t('usuallyFixed', { count: medianDays }),
    actions: [
      { icon: 'stats-chart-outline', label: t('summary.open'), href: '/work-orders/summary' },
      {
        icon: 'download-outline',
        label: t('exportCsv'),
        busy: csvExport.isPending,
        onPress: exportCsv,
      },
      { icon: 'add', primary: true, label: t('new'), href: '/work-orders/new' },
    ],
    filters,
    overviewQuery,
  };
  const filterBar = (
    <FilterBar {...filterState}>
      {isWide && (
        <Segments
          label={t('layout.label')}
          options={LAYOUTS.map((value) => ({ value, label: t(`layout.${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
      )}
    </FilterBar>
  );

  if (showsBoard) return <OrderBoard {...screenProps}>{filterBar}</OrderBoard>;
  return (
    <OrderList
      {...screenProps}
      status={status}
      onStatusChange={(value) => router.setParams({ status: value })}
    >
      {filterBar}
    </OrderList>
  );
}
