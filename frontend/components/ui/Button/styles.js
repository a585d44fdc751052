import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md + space.xs,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.control,
    outlineOffset: 2,
  },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: cornerRadius.control },
  secondary: { borderWidth: 1, borderColor: color.fieldBorder },
  danger: { backgroundColor: color.destructive },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
});
