import { StyleSheet } from 'react-native';
import { color, cornerRadius, font, size, space } from '@/styles/theme';
import { CELL_PADDING } from './layout';

export default StyleSheet.create({
  // Rows are separate list items, so each draws its own part of the table's card.
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: color.divider,
    backgroundColor: color.sheet,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopColor: color.border,
    borderTopLeftRadius: cornerRadius.list,
    borderTopRightRadius: cornerRadius.list,
  },
  lastRow: {
    borderBottomLeftRadius: cornerRadius.list,
    borderBottomRightRadius: cornerRadius.list,
  },
  totalRow: { borderTopWidth: 2, borderTopColor: color.accent },
  cells: {
    flex: 1,
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
  cell: { flexShrink: 1, minWidth: 0, paddingHorizontal: CELL_PADDING },
  customCell: { alignItems: 'flex-start' },
  pressableCell: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: 2 },
  numericCell: { justifyContent: 'flex-end' },
  headerText: { letterSpacing: 0.4 },
  strongText: { fontFamily: font.semibold },
  actionSpacer: { width: size.touch },
});
