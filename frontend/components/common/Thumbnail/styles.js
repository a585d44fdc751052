import { StyleSheet } from 'react-native';
import { color, cornerRadius, size } from '@/styles/theme';

export default StyleSheet.create({
  container: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: cornerRadius.list,
    backgroundColor: color.track,
  },
  image: { width: '100%', height: '100%' },
});
