import { StyleSheet } from 'react-native';
import { cornerRadius, space, typeScale } from '@/styles/theme';

export default StyleSheet.create({
  event: { flexDirection: 'row', gap: space.sm },
  marker: {
    width: space.md,
    height: typeScale.body.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: cornerRadius.round },
});
