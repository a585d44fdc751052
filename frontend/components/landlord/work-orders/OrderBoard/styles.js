import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  content: { paddingTop: space.xs },
  columns: { flexGrow: 1, gap: space.ms },
  column: { width: 228, flexGrow: 1, gap: space.ms },
  cards: { gap: space.ms, paddingBottom: space.xl },
  stale: { opacity: 0.6 },
});
