import { View } from 'react-native';
import styles, { gapStyles } from './styles';

/** A flex container with a gap: vertical by default, horizontal with `row`. */
export default function Stack({ gap = 'ms', row, wrap, spread, grow, style, ...rest }) {
  return (
    <View
      style={[
        gapStyles[gap],
        row && styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}
