import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  header: { paddingBottom: space.ms },
  card: { paddingBottom: space.ms },
});
