import { Children } from 'react';
import { View } from 'react-native';
import { space } from '@/styles/theme';
import styles from './styles';

/** Equal-width columns, as many as fit at `minWidth` each. */
export default function Grid({ minWidth = 140, gap = 'ms', children }) {
  return (
    <View style={[styles.grid, { gap: space[gap] }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
