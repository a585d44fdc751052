import { StyleSheet } from 'react-native';
import { color, cornerRadius, elevation, size, space } from '@/styles/theme';

export default StyleSheet.create({
  // Fades out the content that scrolls under the bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: space.ms },
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: cornerRadius.round,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.tabBar,
    boxShadow: elevation.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: cornerRadius.card,
  },
  label: { letterSpacing: -0.2 },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
});
