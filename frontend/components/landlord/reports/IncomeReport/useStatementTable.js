import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TABLE_INSET, getAmountWidth } from '../Table';
import { sortRows } from '../table-columns';
import { useContentWidth } from '../useContentWidth';
import { findLongestAmount, getChangePercent } from './statement';

const TITLE_WIDTH = 170;
const CHANGE_WIDTH = 76;
const MIN_GROUP_WIDTHS = { month: 88, property: 120 };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * Returns the wide statement's `columns`, list `items`, `sort` and `pager`. Only the months or
 * properties that fit are columns, and `pager` moves through the others.
 */
export function useStatementTable({ report, sections, groups, selectedIndex }) {
  const { t } = useTranslation('reports');
  const [sort, setSort] = useState(null);
  const [paging, setPaging] = useState(null);
  const availableWidth = (useContentWidth() - TABLE_INSET) / useWindowDimensions().fontScale;

  const totalWidth = Math.max(
    MIN_GROUP_WIDTHS.month,
    getAmountWidth(findLongestAmount(sections, (line) => line.amountCents)),
  );
  const groupWidth = Math.max(
    MIN_GROUP_WIDTHS[report.by],
    getAmountWidth(findLongestAmount(sections, (line) => line.amountsCents)),
  );
  const pageSize = clamp(
    Math.floor((availableWidth - TITLE_WIDTH - totalWidth - CHANGE_WIDTH) / groupWidth),
    1,
    groups.length,
  );

  // Paging applies until the filters or the selected month change. Months start at the latest.
  const pagingKey = [report.by, report.from, report.to, report.propertyId, selectedIndex].join();
  const defaultIndex =
    report.by === 'month' ? (selectedIndex >= 0 ? selectedIndex : groups.length) : 0;
  const firstIndex = clamp(
    paging?.key === pagingKey ? paging.firstIndex : defaultIndex,
    0,
    groups.length - pageSize,
  );

  const titleColumn = {
    key: 'title',
    title: t('income.category'),
    type: 'text',
    width: TITLE_WIDTH,
  };
  const groupColumns = groups.map((group, index) => ({
    key: `${report.by}${index}`,
    title: group.title,
    type: 'money',
    width: groupWidth,
    group,
    isHighlighted: index === selectedIndex,
    getValue: (line) => line.amountsCents[index],
  }));
  const summaryColumns = [
    { key: 'amountCents', title: t('total'), type: 'money', width: totalWidth },
    {
      key: 'change',
      title: t('income.change'),
      type: 'number',
      width: CHANGE_WIDTH,
      getValue: getChangePercent,
    },
  ];
  const sortColumn = [titleColumn, ...groupColumns, ...summaryColumns].find(
    ({ key }) => key === sort?.key,
  );
  const sortLines = (lines) =>
    sortColumn ? sortRows(lines, sortColumn, sort.isDescending) : lines;

  return {
    columns: [
      titleColumn,
      ...groupColumns.slice(firstIndex, firstIndex + pageSize),
      ...summaryColumns,
    ],
    items: [
      { kind: 'header' },
      ...Object.values(sections).flatMap((section) => listSectionItems(section, sortLines)),
    ],
    sort,
    setSort,
    pager: {
      firstIndex,
      pageSize,
      count: groups.length,
      onChange: (index) => setPaging({ key: pagingKey, firstIndex: index }),
    },
  };
}

const listSectionItems = ({ title, lines, total }, sortLines) =>
  [
    lines.length > 0 && { kind: 'heading', title },
    ...sortLines(lines).map((line) => ({ kind: 'line', line })),
    total && { kind: title ? 'subtotal' : 'net', line: total },
  ].filter(Boolean);
