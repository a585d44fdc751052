import { StyleSheet } from 'react-native';
import { color, cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: cornerRadius.list, backgroundColor: color.raised },
  webView: { backgroundColor: color.raised },
});
