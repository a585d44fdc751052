import { StyleSheet } from 'react-native';
import { color, space } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1, backgroundColor: color.page },
  toolbar: { padding: space.md },
  content: { flex: 1 },
});
