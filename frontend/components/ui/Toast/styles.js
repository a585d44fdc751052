import { StyleSheet } from 'react-native';
import { color, cornerRadius, elevation, space } from '@/styles/theme';

export default StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    borderRadius: cornerRadius.control,
    backgroundColor: color.field,
    borderWidth: 1,
    borderColor: color.border,
    boxShadow: elevation.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
});
