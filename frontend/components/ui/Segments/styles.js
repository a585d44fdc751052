import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: cornerRadius.card,
    backgroundColor: color.hover,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.ms,
    borderRadius: cornerRadius.card,
  },
  selected: { backgroundColor: tones.good.tint },
  label: { fontSize: 14 },
});
