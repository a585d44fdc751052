import { StyleSheet } from 'react-native';
import { color } from '@/styles/theme';

export default StyleSheet.create({
  amount: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through', color: color.secondary },
});
