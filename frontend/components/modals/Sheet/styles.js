import { StyleSheet } from 'react-native';
import { color, cornerRadius, elevation, size, space } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: color.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', marginBottom: space.lg },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    backgroundColor: color.sheet,
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
    borderTopWidth: 1,
    borderColor: color.border,
    boxShadow: elevation.floating,
  },
  dialog: { maxWidth: 520, borderRadius: cornerRadius.card, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingTop: space.md + space.xs,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.ms,
  },
  dragHandle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: cornerRadius.round,
    backgroundColor: color.border,
  },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.ms,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: color.divider,
  },
});
