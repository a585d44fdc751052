import { View } from 'react-native';
import { tones } from '@/styles/theme';
import Text from '../Text';
import styles from './styles';

export default function Pill({ label, tone = 'neutral' }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
      <Text variant="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
