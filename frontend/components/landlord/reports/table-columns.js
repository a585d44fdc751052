// A screen column extends a column of rules/reports/ with `width` (its minimum), and optionally
// `formatValue(row)`, `getTone(row)`, `renderCell(row)`, `dropOrder` and `isHiddenWhenZero`.
import { getCellValue } from '@gablebook/rules/columns.js';
import { compareNames, groupBy } from '@gablebook/rules/lists.js';
import { formatClampedPlace, placeName } from '@gablebook/rules/place.js';

const DEFAULT_WIDTHS = { text: 116, money: 96, date: 112, number: 64 };

/** Returns `columns` keyed by `key`, each with a default width and its entry in `overrides`. */
export const createScreenColumns = (columns, overrides) =>
  Object.fromEntries(
    columns.map((column) => [
      column.key,
      { ...column, width: DEFAULT_WIDTHS[column.type], ...overrides[column.key] },
    ]),
  );

/** Returns the overrides that add the property to the unit column, unless `report` has only one. */
export const getUnitColumnOverrides = (report) =>
  report.propertyId ? {} : { getValue: placeName, formatValue: formatClampedPlace };

export const isNumericColumn = ({ type }) => type === 'money' || type === 'number';

const sumWidths = (columns) => columns.reduce((sum, { width }) => sum + width, 0);

/**
 * Returns the `columns` without a `dropOrder`, and those that also fit in `availableWidth`, highest
 * `dropOrder` first. Columns with the same `dropOrder` are kept or dropped together.
 */
export function fitColumns(columns, availableWidth) {
  const groups = groupBy(columns, ({ dropOrder = Infinity }) => dropOrder);
  const keptColumns = [];
  for (const [dropOrder, group] of [...groups].sort(([a], [b]) => b - a)) {
    const fits = sumWidths(keptColumns) + sumWidths(group) <= availableWidth;
    if (fits || dropOrder === Infinity) keptColumns.push(...group);
  }
  return columns.filter((column) => keptColumns.includes(column));
}

/** Numbers sort highest first, and text and dates lowest first. */
export const getInitialSort = (column) => ({
  key: column.key,
  isDescending: isNumericColumn(column),
});

const compareValues = (a, b) => (a < b ? -1 : Number(a > b));

/** Returns a sorted copy of `rows`. Empty cells come last in both directions. */
export function sortRows(rows, column, isDescending) {
  const compare = column.type === 'text' ? compareNames : compareValues;
  const direction = isDescending ? -1 : 1;
  return rows
    .map((row) => ({ row, value: getCellValue(column, row) ?? null }))
    .sort((a, b) => {
      if (a.value === null || b.value === null) return (a.value === null) - (b.value === null);
      return direction * compare(a.value, b.value);
    })
    .map(({ row }) => row);
}
