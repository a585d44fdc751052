import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  file: { height: 480 },
});
