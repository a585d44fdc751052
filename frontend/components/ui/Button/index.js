import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { getToneColor, gradient } from '@/styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

const TEXT_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'paper',
  quiet: 'good',
  quietDanger: 'danger',
};
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export default function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  grow,
  busy,
  disabled,
  ...rest
}) {
  const tone = TEXT_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow]}
      {...rest}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradient.accent} {...HORIZONTAL} style={styles.fill} />
      )}
      {busy && <ActivityIndicator aria-hidden color={getToneColor(tone)} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={compact ? 'strong' : 'button'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
