import { StyleSheet } from 'react-native';
import { cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.control,
  },
  dot: { width: 7, height: 7, borderRadius: cornerRadius.round },
});
