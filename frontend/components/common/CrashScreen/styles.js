import { StyleSheet } from 'react-native';
import { color, space } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: color.page },
});
