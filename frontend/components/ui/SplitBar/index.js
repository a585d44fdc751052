import { View } from 'react-native';
import { color, tones } from '@/styles/theme';
import styles from './styles';

/** A stacked bar of `parts`, each `{value, tone}`. Decorative, so also render the values as text. */
export default function SplitBar({ parts }) {
  const visibleParts = parts.filter(({ value }) => value > 0);
  return (
    <View aria-hidden style={[styles.bar, visibleParts.length === 0 && styles.empty]}>
      {visibleParts.map(({ value, tone, fill }, index) => (
        <View
          key={index}
          style={[
            styles.part,
            { flexGrow: value, backgroundColor: fill ?? tones[tone]?.fill ?? color.track },
          ]}
        />
      ))}
    </View>
  );
}
