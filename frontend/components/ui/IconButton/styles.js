import { StyleSheet } from 'react-native';
import { color, cornerRadius, size } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: cornerRadius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: color.raised },
  primary: { backgroundColor: color.accent, outlineOffset: 2 },
  badge: { position: 'absolute', top: -3, right: -3 },
});
