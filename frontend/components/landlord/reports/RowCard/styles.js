import { StyleSheet } from 'react-native';
import { color, cornerRadius, space } from '@/styles/theme';

export default StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { flexDirection: 'row' },
  content: {
    flex: 1,
    gap: space.sm,
    padding: space.md,
    paddingRight: 0,
    borderRadius: cornerRadius.list,
  },
  titleRow: { alignItems: 'flex-start' },
  button: { paddingTop: space.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: color.divider,
  },
});
