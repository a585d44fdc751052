import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
});
