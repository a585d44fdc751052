import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  input: { paddingRight: 0, paddingLeft: space.ms },
});
