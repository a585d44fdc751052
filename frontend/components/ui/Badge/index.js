import { View } from 'react-native';
import Text from '../Text';
import styles from './styles';

const MAX_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export default function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tiny" tone="paper" maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
