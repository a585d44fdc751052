import { StyleSheet } from 'react-native';
import { cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  // The image would cover the default inset focus ring.
  button: { borderRadius: cornerRadius.list, outlineOffset: 2 },
});
