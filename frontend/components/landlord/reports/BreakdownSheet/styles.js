import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  rows: { paddingHorizontal: space.sm, paddingBottom: space.md },
  emptyText: { padding: space.md },
});
