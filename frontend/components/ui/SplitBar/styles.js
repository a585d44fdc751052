import { StyleSheet } from 'react-native';
import { color, cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: cornerRadius.round,
    overflow: 'hidden',
  },
  empty: { backgroundColor: color.track },
  part: { flexBasis: 4 },
});
