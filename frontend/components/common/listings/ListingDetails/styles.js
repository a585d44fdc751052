import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  rent: { alignItems: 'baseline' },
});
