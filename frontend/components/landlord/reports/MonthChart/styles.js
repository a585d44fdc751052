import { StyleSheet } from 'react-native';
import { color, space } from '@/styles/theme';

export default StyleSheet.create({
  grid: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  month: { paddingBottom: space.xs, borderRadius: space.sm, outlineOffset: -2 },
  selectedMonth: { backgroundColor: color.divider },
});
