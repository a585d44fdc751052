import { Text } from '@/components/ui';
import { isNumericColumn } from '../table-columns';
import { getCellStyle } from './layout';
import styles from './styles';

export default function TextCell({ column, isStrong, tone = 'text', ...rest }) {
  return (
    <Text
      variant="small"
      tone={tone}
      numberOfLines={3}
      align={isNumericColumn(column) ? 'right' : undefined}
      style={[styles.cell, getCellStyle(column), isStrong && styles.strongText]}
      {...rest}
    />
  );
}
