import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.ms + 2,
    borderRadius: cornerRadius.round,
    borderWidth: 1,
    borderColor: color.border,
  },
  selected: { borderColor: color.accent, backgroundColor: tones.good.tint },
});
