import { useDispatch } from 'react-redux';
import { useScrollProps, VirtualList } from '@/components/ui';
import { api, invalidateAllQueries } from '@/store/api';

// Index 0 is the list's header component.
const FIRST_ITEM_INDICES = [1];

/**
 * A report's virtualized scroll view. It refreshes through the store and takes no `query` prop, so
 * that a memoized report does not render again when only the query's status changes.
 */
export default function ReportList({ report, hasStickyFirstItem, ...listProps }) {
  const dispatch = useDispatch();
  async function refetch() {
    dispatch(invalidateAllQueries());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }
  // New filters mount a new list, which starts at the top and renders only its first rows.
  const filterKey = [report.from, report.to, report.propertyId].join();
  return (
    <VirtualList
      key={filterKey}
      {...useScrollProps({ query: { refetch } })}
      windowSize={5}
      stickyHeaderIndices={hasStickyFirstItem ? FIRST_ITEM_INDICES : undefined}
      {...listProps}
    />
  );
}
