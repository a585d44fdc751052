import { StyleSheet } from 'react-native';
import { color, cornerRadius, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.control,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.field,
  },
  focused: { borderColor: tones.good.text, boxShadow: `0 0 0 3px ${tones.good.tint}` },
  invalid: { borderColor: tones.danger.text },
  // iOS sends no touches to a view that is fully transparent.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, fontSize: 16, color: color.field },
});
