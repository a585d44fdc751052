import { StyleSheet } from 'react-native';
import { color, cornerRadius, font, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius.control,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.field,
  },
  withPrefix: { paddingLeft: space.ms + 2 },
  focused: { borderColor: tones.good.text, boxShadow: `0 0 0 3px ${tones.good.tint}` },
  invalid: { borderColor: tones.danger.text },
  focusedInvalid: { boxShadow: `0 0 0 2px ${tones.danger.text}` },
  // At less than 16, Safari on a phone zooms in on focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.ms + 2,
    fontFamily: font.regular,
    fontSize: 16,
    color: color.text,
    // A browser ignores the width of its default `auto` outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  withPrefixInput: { paddingLeft: space.sm },
  multiline: { minHeight: 96, paddingVertical: space.ms, textAlignVertical: 'top' },
});
