import { StyleSheet } from 'react-native';
import { color, cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.sm - 2 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingVertical: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: cornerRadius.list,
  },
  ownBubble: { backgroundColor: color.accent, borderBottomRightRadius: space.xs },
  otherBubble: { backgroundColor: color.raised, borderBottomLeftRadius: space.xs },
  photo: { width: 160, height: 160 },
});
