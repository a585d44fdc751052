import { StyleSheet } from 'react-native';
import { size, space } from '@/styles/theme';

export default StyleSheet.create({
  section: { gap: space.ms + 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  // A full touch target that takes no more room than the label.
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    marginVertical: -14,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
