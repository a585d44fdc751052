import { StyleSheet } from 'react-native';
import { color, size, space } from '@/styles/theme';

export default StyleSheet.create({
  frame: { flex: 1, backgroundColor: color.page },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.lg },
  wideColumn: { paddingHorizontal: space.xl },
  narrowColumn: { maxWidth: size.form },
  header: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingTop: space.md + space.xs,
    paddingBottom: space.ms,
  },
  wideHeader: { paddingTop: space.lg + space.xs },
  titles: { flex: 1 },
  eyebrow: { marginTop: 2, fontSize: 13, letterSpacing: 1 },
  content: { paddingTop: space.xs },
  footer: { borderTopWidth: 1, borderTopColor: color.divider },
  footerContent: { gap: space.ms, paddingVertical: space.ms + 2 },
});
