import { StyleSheet } from 'react-native';
import { color, cornerRadius } from '@/styles/theme';

export default StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: cornerRadius.round,
    backgroundColor: color.track,
  },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 22, height: 22, borderRadius: cornerRadius.round, backgroundColor: color.paper },
});
