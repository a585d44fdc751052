import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm },
});
