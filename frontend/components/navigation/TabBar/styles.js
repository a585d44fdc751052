import { StyleSheet } from 'react-native';
import { color, cornerRadius, elevation, size, space } from '@/styles/theme';

export default StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.ms,
    right: space.ms,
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
