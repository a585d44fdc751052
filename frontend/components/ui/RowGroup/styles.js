import { StyleSheet } from 'react-native';
import { color, space } from '@/styles/theme';

export default StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: space.md, backgroundColor: color.divider },
});
