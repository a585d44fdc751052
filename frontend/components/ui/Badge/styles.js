import { StyleSheet } from 'react-native';
import { color, cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  badge: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: 5,
    borderRadius: cornerRadius.round,
    backgroundColor: color.destructive,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
