import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space } from '@/styles/theme';

export default StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  kinds: { paddingTop: space.ms, borderTopWidth: 1, borderTopColor: color.divider },
  figure: { minWidth: '50%', minHeight: size.touch, justifyContent: 'center' },
  wideFigure: { minWidth: '25%' },
  dot: { width: 8, height: 8, borderRadius: cornerRadius.round },
});
