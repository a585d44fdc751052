import { Platform, StyleSheet } from 'react-native';
import { size } from '@/styles/theme';

export default StyleSheet.create({
  inputRow: { alignItems: 'flex-end' },
  input: {
    minHeight: size.control - 2,
    maxHeight: 128,
    paddingVertical: 14,
    // A native multiline input grows with its text by default.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  sendButton: { height: size.control, justifyContent: 'center' },
});
