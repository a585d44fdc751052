import { StyleSheet } from 'react-native';
import { color, cornerRadius, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: cornerRadius.list,
    borderWidth: 1,
    borderColor: color.border,
  },
  selected: { borderColor: color.accent, backgroundColor: tones.good.tint },
});
