import { useMemo, useState } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { getInitialSort, sortRows } from '../table-columns';
import CardList from './CardList';
import TableList from './TableList';

/**
 * A report's sortable rows below `children`: cards on a phone, and a table on a wide screen.
 *
 * - `columns`: screen columns by key.
 * - `sortKeys`: the columns that a phone can sort by. The server sends the rows in the first's order.
 * - `views`: the table's column sets, each `{value, label, keys}`.
 * - `getPressProps(row)`, `onOpenDetails(row)`: what a table row and its button do.
 */
export default function ReportRows(props) {
  const { report, columns, sortKeys } = props;
  const [selectedSort, setSelectedSort] = useState(null);
  const rows = useMemo(
    () =>
      selectedSort
        ? sortRows(report.rows, columns[selectedSort.key], selectedSort.isDescending)
        : report.rows,
    [report.rows, columns, selectedSort],
  );
  const List = useIsWide() ? TableList : CardList;
  return (
    <List
      {...props}
      rows={rows}
      sort={selectedSort ?? getInitialSort(columns[sortKeys[0]])}
      onSortChange={setSelectedSort}
    />
  );
}
