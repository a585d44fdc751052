import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  body: { flex: 1 },
  stale: { opacity: 0.6 },
  banner: { paddingBottom: space.sm },
});
