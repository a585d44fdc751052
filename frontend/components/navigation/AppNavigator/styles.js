import { StyleSheet } from 'react-native';
import { color } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', backgroundColor: color.page },
});
