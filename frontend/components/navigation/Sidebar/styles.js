import { StyleSheet } from 'react-native';
import { color, cornerRadius, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  sidebar: {
    width: size.sidebar,
    borderRightWidth: 1,
    borderRightColor: color.divider,
    backgroundColor: color.field,
  },
  content: { padding: space.md },
  wordmark: { padding: space.sm, marginBottom: space.md },
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.ms,
    borderRadius: cornerRadius.control,
  },
  selected: { backgroundColor: tones.good.tint },
  label: { flex: 1, fontSize: 14 },
});
