import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: space.xl * 2 },
  intro: { marginTop: space.md },
});
