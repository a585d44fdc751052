import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md + space.xs, paddingVertical: space.xl },
  textColumn: { width: '100%', maxWidth: 380 },
});
