import { getCellValue } from '@gablebook/rules/columns.js';
import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { formatDateRange } from '@/services/formatting';

export const EMPTY_CELL = '—';

const FORMATTERS = { text: String, number: String, money: formatMoney, date: formatDate };

/** Formats `row`'s value in `column`, unless the column's own `formatValue` returns text for it. */
export function formatCell(column, row) {
  const value = getCellValue(column, row) ?? null;
  return (
    column.formatValue?.(row) ?? (value === null ? EMPTY_CELL : FORMATTERS[column.type](value))
  );
}

/** Returns the text of `column` in a totals row. */
export const formatTotal = (column, totals) =>
  column.key in totals ? formatMoney(totals[column.key]) : '';

/** Returns text such as `Alder Court, as of Mar 9, 2027`. */
export const describeScope = (report) =>
  t('reports:scope', {
    property: report.propertyName ?? t('filters:allProperties'),
    dates: report.asOf
      ? t('reports:asOf', { date: formatDate(report.asOf) })
      : formatDateRange(report),
  });
