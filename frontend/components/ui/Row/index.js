import { View } from 'react-native';
import Icon from '../Icon';
import IconSquare from '../IconSquare';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

/** A list row with trailing `children`. It is a link with `href`, and a button with `onPress`. */
export default function Row({
  icon,
  tone,
  title,
  detail,
  lines,
  chevron,
  children,
  ...pressProps
}) {
  const isPressable = Boolean(pressProps.href || pressProps.onPress);
  const Surface = isPressable ? Touchable : View;
  return (
    <Surface style={styles.row} {...pressProps}>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.textColumn}>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" numberOfLines={lines}>
            {detail}
          </Text>
        )}
      </View>
      {children && <View style={styles.trailing}>{children}</View>}
      {(chevron ?? (isPressable && !children)) && <Icon name="chevron-forward" size={18} />}
    </Surface>
  );
}
