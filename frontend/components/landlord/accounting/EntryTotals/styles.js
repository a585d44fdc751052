import { StyleSheet } from 'react-native';
import { color, space } from '@/styles/theme';

export default StyleSheet.create({
  stale: { opacity: 0.6 },
  belowNetLabel: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: color.divider,
  },
});
