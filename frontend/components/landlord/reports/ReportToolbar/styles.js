import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  toolbar: { gap: space.sm, paddingBottom: space.ms },
  wideToolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideTabs: { width: 460 },
  scrollView: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
