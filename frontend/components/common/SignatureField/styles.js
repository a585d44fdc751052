import { StyleSheet } from 'react-native';
import { color, cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  pad: { overflow: 'hidden', borderRadius: cornerRadius.list, backgroundColor: color.paper },
});
