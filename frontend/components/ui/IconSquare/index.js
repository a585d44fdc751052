import { View } from 'react-native';
import { tones } from '@/styles/theme';
import Icon from '../Icon';
import styles from './styles';

export default function IconSquare({ icon, tone = 'good', size = 40 }) {
  const box = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tones[tone].tint,
  };
  return (
    <View style={[styles.square, box]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
