import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  stale: { opacity: 0.6 },
});
