import { StyleSheet } from 'react-native';
import { color, cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  container: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: cornerRadius.card,
    backgroundColor: color.raised,
  },
  page: { aspectRatio: 3 / 2 },
  photo: { flex: 1 },
  controls: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius.round,
    backgroundColor: color.scrim,
  },
});
