import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space } from '@/styles/theme';

export default StyleSheet.create({
  addButton: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: cornerRadius.list,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.accent,
  },
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: cornerRadius.list,
    backgroundColor: color.scrim,
  },
  removeButton: {
    position: 'absolute',
    top: -space.md,
    right: -space.ms,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: 3,
    borderRadius: cornerRadius.round,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.raised,
  },
});
