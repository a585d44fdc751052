import { StyleSheet } from 'react-native';
import { color, typeScale } from '@/styles/theme';

export default StyleSheet.create({
  // Without `minWidth`, a browser does not shrink a flex item below its longest word.
  base: { color: color.text, flexShrink: 1, minWidth: 0 },
  ...typeScale,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
