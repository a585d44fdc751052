import { t } from 'i18next';
import { View } from 'react-native';
import { IconButton, Touchable } from '@/components/ui';
import { formatCell } from '../report-text';
import { getCellStyle } from './layout';
import styles from './styles';
import TableRow from './TableRow';
import TextCell from './TextCell';

/** A pressable row, followed by a button that calls `onOpenDetails`. */
export default function DataRow({ columns, row, onOpenDetails, ...pressProps }) {
  const texts = columns.map((column) => formatCell(column, row));
  const label = columns.map(({ title }, index) => `${title}: ${texts[index]}`).join(', ');
  return (
    <TableRow>
      <Touchable aria-label={label} style={styles.cells} {...pressProps}>
        {columns.map((column, index) =>
          column.renderCell ? (
            <View key={column.key} style={[styles.cell, styles.customCell, getCellStyle(column)]}>
              {column.renderCell(row)}
            </View>
          ) : (
            <TextCell
              key={column.key}
              column={column}
              isStrong={index === 0}
              tone={column.getTone?.(row)}
            >
              {texts[index]}
            </TextCell>
          ),
        )}
      </Touchable>
      <IconButton
        variant="bare"
        tone="secondary"
        icon="ellipsis-horizontal"
        label={t('reports:detailsOf', { name: texts[0] })}
        onPress={onOpenDetails}
      />
    </TableRow>
  );
}
