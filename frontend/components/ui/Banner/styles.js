import { StyleSheet } from 'react-native';
import { cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: cornerRadius.control,
  },
  withAction: { paddingRight: 0 },
  text: { flex: 1, minWidth: 0, paddingVertical: space.ms },
});
