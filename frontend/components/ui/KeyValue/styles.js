import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.md,
  },
  shortLabel: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
