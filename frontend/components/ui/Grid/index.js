import { Children } from 'react';
import { View } from 'react-native';
import { space } from '@/styles/theme';
import styles from './styles';

/**
 * Equal-width columns, as many as fit at `minWidth` each. Without `gap`, rows are as far
 * apart as the other fields and cards of a screen.
 */
export default function Grid({ minWidth = 140, gap, children }) {
  return (
    <View style={[styles.grid, { columnGap: space[gap ?? 'ms'], rowGap: space[gap ?? 'md'] }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
