import { StyleSheet } from 'react-native';
import { color, size, space } from '@/styles/theme';

export default StyleSheet.create({
  signature: {
    width: 112,
    height: size.touch,
    borderRadius: space.sm,
    backgroundColor: color.paper,
  },
});
