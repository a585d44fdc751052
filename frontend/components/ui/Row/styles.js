import { StyleSheet } from 'react-native';
import { cornerRadius, size, space } from '@/styles/theme';

export default StyleSheet.create({
  row: {
    minHeight: size.touch + space.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.ms,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.list,
  },
  textColumn: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: space.xs, maxWidth: '55%' },
});
