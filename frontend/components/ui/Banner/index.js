import { View } from 'react-native';
import { tones } from '@/styles/theme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import styles from './styles';

const ICONS_BY_TONE = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  good: 'checkmark-circle-outline',
};

/** An inline message. `action` holds the props of an optional trailing `Button`. */
export default function Banner({ text, tone = 'info', icon, action }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tones[tone].tint }, action && styles.withAction]}
    >
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-circle-outline'} tone={tone} />
      <Text variant="small" tone="text" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="quiet" compact {...action} />}
    </View>
  );
}
