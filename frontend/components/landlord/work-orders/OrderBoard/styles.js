import { StyleSheet } from 'react-native';
import { color, cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  content: { paddingTop: space.xs },
  columns: { flexGrow: 1, gap: space.ms },
  column: { width: 228, flexGrow: 1, gap: space.ms },
  cards: { gap: space.ms, paddingBottom: space.xl },
  emptyColumn: {
    padding: space.lg,
    borderRadius: cornerRadius.list,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.border,
  },
  stale: { opacity: 0.6 },
});
