import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  chip: {
    minHeight: size.touch,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.round,
    borderWidth: 1,
    borderColor: color.border,
  },
  selected: { borderColor: color.accent, backgroundColor: tones.good.tint },
});
