import { View } from 'react-native';
import Amount from '../Amount';
import Text from '../Text';
import styles from './styles';

/**
 * A label on the left, and its `value` or `cents` on the right. A `value` that does not fit beside
 * the label wraps below it.
 */
export default function KeyValue({ label, value, cents, tone }) {
  const isAmount = cents !== undefined;
  return (
    <View style={[styles.row, !isAmount && styles.wrapping]}>
      <Text variant="small">{label}</Text>
      {isAmount ? (
        <Amount cents={cents} tone={tone} />
      ) : (
        <Text variant="strong" tone={tone}>
          {value}
        </Text>
      )}
    </View>
  );
}
