import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  total: { flexGrow: 1, alignItems: 'flex-start', gap: 2 },
  item: { paddingTop: space.lg },
  tableHeader: { paddingBottom: space.ms },
  heading: { paddingHorizontal: 6 },
});
