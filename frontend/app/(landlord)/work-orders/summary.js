import { DATE_RANGE_PRESETS } from '@gablebook/rules/date-ranges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateRangeChip from '@/components/common/filters/DateRangeChip';
import PropertyChip from '@/components/common/filters/PropertyChip';
import SummaryView from '@/components/landlord/work-orders/SummaryView';
import { Screen, Stack } from '@/components/ui';
import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { getHome } from '@/store/endpoints/home';
import { getWorkOrderSummary } from '@/store/endpoints/work-orders';

export default function WorkOrderSummaryScreen() {
  const { t } = useTranslation('workOrders');
  const [selectedRange, setSelectedRange] = useState();
  const [propertyId, setPropertyId] = useState();
  const homeQuery = useScreenQuery(getHome);
  const today = homeQuery.data?.today;
  const range = selectedRange ?? (today && DATE_RANGE_PRESETS.yearToDate(today));
  const summaryQuery = useScreenQuery(
    getWorkOrderSummary,
    { ...range, propertyId },
    { skip: !range },
  );
  return (
    <Screen
      back="/work-orders"
      title={t('summary.title')}
      query={combineQueries(summaryQuery, homeQuery)}
    >
      {([summary]) => (
        <>
          <Stack row wrap gap="sm">
            <DateRangeChip allowUnbounded value={range} today={today} onChange={setSelectedRange} />
            <PropertyChip value={propertyId} onChange={setPropertyId} />
          </Stack>
          <SummaryView summary={summary} asOf={range.to < today ? range.to : null} />
        </>
      )}
    </Screen>
  );
}
