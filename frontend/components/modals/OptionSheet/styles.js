import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  options: { paddingHorizontal: space.sm, paddingBottom: space.md },
  status: { paddingHorizontal: space.md },
  note: { padding: space.md },
});
