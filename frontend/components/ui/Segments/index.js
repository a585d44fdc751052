import { View } from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

/** A segmented control of `options`, each `{value, label}`. `tabs` gives it the tablist role. */
export default function Segments({ label, options, value, onChange, tabs }) {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const state = tabs
          ? { role: 'tab', 'aria-selected': selected }
          : { role: 'radio', 'aria-checked': selected };
        return (
          <Touchable
            key={String(option.value)}
            {...state}
            style={[styles.segment, selected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="tag"
              tone={selected ? 'good' : 'secondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
