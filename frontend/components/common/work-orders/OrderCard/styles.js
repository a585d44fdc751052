import { StyleSheet } from 'react-native';
import { cornerRadius, size, space } from '@/styles/theme';

export default StyleSheet.create({
  heading: { minHeight: size.touch, flexDirection: 'row', gap: space.ms },
  thumbnail: { width: 40, height: 40, borderRadius: cornerRadius.control },
});
