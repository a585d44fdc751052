import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components/ui';
import { getInitialSort, isNumericColumn } from '../table-columns';
import { getCellStyle } from './layout';
import styles from './styles';
import TableRow from './TableRow';

/** `sort` is `{key, isDescending}` or null. Pressing the sorted column reverses it. */
export default function HeaderRow({ columns, sort, onSortChange, hasActionSpacer }) {
  const { t } = useTranslation('reports');
  const sortedLabelKey = sort?.isDescending ? 'sortedDescending' : 'sortedAscending';
  return (
    <TableRow isFirst hasActionSpacer={hasActionSpacer}>
      {columns.map((column) => {
        const isSorted = column.key === sort?.key;
        const isNumeric = isNumericColumn(column);
        return (
          <Touchable
            key={column.key}
            aria-label={t(isSorted ? sortedLabelKey : 'sortBy', { column: column.title })}
            style={[
              styles.cell,
              styles.pressableCell,
              isNumeric && styles.numericCell,
              getCellStyle(column),
            ]}
            onPress={() =>
              onSortChange(
                isSorted ? { ...sort, isDescending: !sort.isDescending } : getInitialSort(column),
              )
            }
          >
            <Text
              variant="label"
              tone={isSorted ? 'text' : undefined}
              align={isNumeric ? 'right' : undefined}
              numberOfLines={2}
              style={styles.headerText}
            >
              {column.title}
            </Text>
            {isSorted && (
              <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={13} tone="text" />
            )}
          </Touchable>
        );
      })}
    </TableRow>
  );
}
