import { StyleSheet } from 'react-native';
import { color, cornerRadius, font, size, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  box: {
    borderRadius: cornerRadius.control,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.field,
  },
  invalid: { borderColor: tones.danger.text },
  web: {
    height: size.control - 2,
    paddingLeft: space.ms + 2,
    paddingRight: space.xl + space.xs,
    borderWidth: 0,
    borderRadius: cornerRadius.control,
    backgroundColor: color.field,
    color: color.text,
    fontFamily: font.regular,
    fontSize: 16,
    appearance: 'none',
    textOverflow: 'ellipsis',
  },
  android: { color: color.text },
  wheelItem: { color: color.text },
  collapsed: {
    minHeight: size.control - 2,
    justifyContent: 'center',
    paddingLeft: space.ms + 2,
    paddingRight: space.xl + space.xs,
  },
  arrow: { position: 'absolute', top: 15, right: space.ms, pointerEvents: 'none' },
});
