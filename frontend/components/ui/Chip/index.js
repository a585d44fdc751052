import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

export default function Chip({ label, selected, icon, ...rest }) {
  const tone = selected ? 'good' : 'secondary';
  return (
    <Touchable style={[styles.chip, selected && styles.selected]} {...rest}>
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={tone} />}
    </Touchable>
  );
}
