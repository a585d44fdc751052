import { StyleSheet } from 'react-native';
import { color, cornerRadius, elevation, space } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    gap: space.ms,
    padding: space.md,
    borderRadius: cornerRadius.list,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.hover,
    borderTopColor: color.border,
    borderLeftColor: color.divider,
    boxShadow: elevation.card,
  },
  tile: { borderRadius: cornerRadius.card },
  hero: {
    borderRadius: cornerRadius.card,
    padding: space.md + space.xs,
    backgroundColor: color.page,
  },
  gradientFill: { ...StyleSheet.absoluteFillObject, borderRadius: cornerRadius.card - 1 },
});
