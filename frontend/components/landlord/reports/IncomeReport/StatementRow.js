import { getCellValue } from '@gablebook/rules/columns.js';
import { Text } from '@/components/ui';
import { EMPTY_CELL } from '../report-text';
import { AmountCell, TableRow, TextCell } from '../Table';
import { buildEntriesHref, formatLineTitle } from './statement';
import styles from './styles';

const formatPercent = (percent) =>
  percent === null ? EMPTY_CELL : `${percent > 0 ? '+' : ''}${percent}%`;

/** Renders one of `useStatementTable`'s items, other than the header. */
export default function StatementRow({ report, columns, item: { kind, title, line }, isLast }) {
  if (kind === 'heading') {
    return (
      <TableRow>
        <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
          {title}
        </Text>
      </TableRow>
    );
  }
  const isStrong = kind !== 'line';
  function renderCell(column) {
    const { key, type, group } = column;
    const value = getCellValue(column, line);
    if (type === 'text')
      return (
        <TextCell key={key} column={column} isStrong={isStrong}>
          {formatLineTitle(report, line)}
        </TextCell>
      );
    if (type === 'number')
      return (
        <TextCell key={key} column={column} tone="secondary">
          {formatPercent(value)}
        </TextCell>
      );
    if (group && value === 0 && !isStrong)
      return (
        <TextCell key={key} column={column} tone="secondary">
          {EMPTY_CELL}
        </TextCell>
      );
    return (
      <AmountCell
        key={key}
        column={column}
        rowTitle={line.title}
        cents={value}
        isStrong={isStrong || !group}
        href={buildEntriesHref(report, line, group)}
      />
    );
  }
  return (
    <TableRow isTotal={kind === 'net'} isLast={isLast}>
      {columns.map(renderCell)}
    </TableRow>
  );
}
