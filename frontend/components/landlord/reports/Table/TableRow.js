import { View } from 'react-native';
import styles from './styles';

/** `hasActionSpacer` aligns the cells with those of a `DataRow`, which ends in a button. */
export default function TableRow({ isFirst, isLast, isTotal, hasActionSpacer, children }) {
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isTotal && styles.totalRow,
      ]}
    >
      {children}
      {hasActionSpacer && <View style={styles.actionSpacer} />}
    </View>
  );
}
