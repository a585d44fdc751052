import { View } from 'react-native';
import Button from '../Button';
import IconSquare from '../IconSquare';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** The placeholder for an empty or failed view. `action` holds the props of its `Button`. */
export default function EmptyState({ icon, tone, title, text, action }) {
  return (
    <View style={styles.empty}>
      <IconSquare icon={icon} tone={tone} size={64} />
      <Stack gap="sm" style={styles.textColumn}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(text) && (
          <Text tone="secondary" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </View>
  );
}
