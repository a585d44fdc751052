import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  hovered: { filter: 'brightness(1.15)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
