import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  // A full touch target that overlaps the card's padding instead of adding to its height.
  nextStatus: { marginVertical: -space.xs, marginLeft: 'auto', marginRight: -space.xs },
});
