import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  total: { padding: space.md },
  totalAmount: { marginLeft: 'auto' },
});
