import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  item: { marginTop: space.ms },
  stale: { opacity: 0.6 },
});
