import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  footerButtons: { justifyContent: 'flex-end' },
  withCallButton: { paddingRight: space.ms },
});
