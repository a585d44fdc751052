import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise start dragging the image instead of panning it.
  content: { flex: 1, pointerEvents: 'none' },
});
