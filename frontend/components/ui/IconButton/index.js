import Badge from '../Badge';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './styles';

/** A round button. `variant` is `raised`, `primary` or `bare`. */
export default function IconButton({
  icon,
  label,
  variant = 'raised',
  count,
  tone = 'text',
  ...rest
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...rest}>
      <Icon name={icon} size={22} tone={variant === 'primary' ? 'onAccent' : tone} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}
