import { StyleSheet } from 'react-native';
import { color, typeScale } from '@/styles/theme';

export default StyleSheet.create({
  base: { color: color.text, flexShrink: 1 },
  ...typeScale,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
