import { View } from 'react-native';
import Amount from '../Amount';
import Text from '../Text';
import styles from './styles';

/** A label on the left, and its `value` or `cents` on the right. */
export default function KeyValue({ label, value, cents, tone }) {
  return (
    <View style={styles.fact}>
      <Text variant="small" style={cents === undefined && styles.shortLabel}>
        {label}
      </Text>
      {cents === undefined ? (
        <Text variant="strong" tone={tone} align="right" style={styles.value}>
          {value}
        </Text>
      ) : (
        <Amount cents={cents} tone={tone} />
      )}
    </View>
  );
}
