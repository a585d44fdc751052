import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Segments } from '@/components/ui';
import { size } from '@/styles/theme';
import ReportList from '../ReportList';
import { DataRow, HeaderRow, TABLE_INSET, TotalRow, getAmountWidth } from '../Table';
import { fitColumns } from '../table-columns';
import { useContentWidth } from '../useContentWidth';
import ListHeader from './ListHeader';

const HEADER_ITEM = {};
// From this length on the last row is far off screen, so the totals are repeated in the header.
const LONG_TABLE_ROW_COUNT = 30;

const widenForTotal = (column, totals) =>
  column.key in totals
    ? { ...column, width: Math.max(column.width, getAmountWidth(totals[column.key])) }
    : column;

export default function TableList({
  report,
  rows,
  title,
  columns,
  views,
  sort,
  onSortChange,
  getRowKey,
  getPressProps,
  onOpenDetails,
  children,
}) {
  const { t } = useTranslation('reports');
  const [viewName, setViewName] = useState(views[0].value);
  const { fontScale } = useWindowDimensions();
  const { totals } = report;
  const view = views.find(({ value }) => value === viewName);
  const visibleColumns = fitColumns(
    view.keys
      .filter((key) => !(columns[key].isHiddenWhenZero && totals[key] === 0))
      .map((key) => widenForTotal(columns[key], totals)),
    (useContentWidth() - TABLE_INSET - size.touch) / fontScale,
  );

  const renderItem = ({ item }) =>
    item === HEADER_ITEM ? (
      <>
        <HeaderRow
          hasActionSpacer
          columns={visibleColumns}
          sort={sort}
          onSortChange={onSortChange}
        />
        {rows.length >= LONG_TABLE_ROW_COUNT && (
          <TotalRow columns={visibleColumns} totals={totals} />
        )}
      </>
    ) : (
      <DataRow
        columns={visibleColumns}
        row={item}
        onOpenDetails={() => onOpenDetails(item)}
        {...getPressProps(item)}
      />
    );
  const viewSelector = (
    <Segments label={t('view')} options={views} value={viewName} onChange={setViewName} />
  );
  return (
    <ReportList
      report={report}
      data={[HEADER_ITEM, ...rows]}
      keyExtractor={(item) => (item === HEADER_ITEM ? 'header' : getRowKey(item))}
      initialNumToRender={9}
      hasStickyFirstItem
      renderItem={renderItem}
      ListHeaderComponent={
        <ListHeader title={title} control={viewSelector}>
          {children}
        </ListHeader>
      }
      ListFooterComponent={<TotalRow isLast columns={visibleColumns} totals={totals} />}
    />
  );
}
