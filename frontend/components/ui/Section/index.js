import { View } from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

/** An upper-case label over its content. `action` is a small link beside it: `{label, href}`. */
export default function Section({ title, action, children }) {
  const { label, ...pressProps } = action || {};
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {label && (
          <Touchable style={styles.action} {...pressProps}>
            <Text variant="tag" tone="good">
              {label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
