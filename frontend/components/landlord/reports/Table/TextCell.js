import { Text } from '@/components/ui';
import { isNumericColumn } from '../table-columns';
import { getCellStyle } from './layout';
import styles from './styles';

/** A strong cell names or totals its row, so it is never truncated. */
export default function TextCell({ column, isStrong, tone = 'text', ...rest }) {
  return (
    <Text
      variant="small"
      tone={tone}
      numberOfLines={isStrong ? undefined : 3}
      align={isNumericColumn(column) ? 'right' : undefined}
      style={[styles.cell, getCellStyle(column), isStrong && styles.strongText]}
      {...rest}
    />
  );
}
