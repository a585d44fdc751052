import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  description: { minHeight: 180 },
});
