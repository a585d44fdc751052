import { ScrollView } from 'react-native';
import Chip from '../Chip';
import styles from './styles';

/** A horizontally scrolling single choice of `options`, each `{value, label}`. */
export default function ChipRow({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
