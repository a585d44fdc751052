import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
