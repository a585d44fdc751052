import { StyleSheet } from 'react-native';
import { color, getToneColor, tones, typeScale } from '@/styles/theme';

export default StyleSheet.create({
  // Without `minWidth`, a browser does not shrink a flex item below its longest word.
  base: { color: color.text, flexShrink: 1, minWidth: 0 },
  ...typeScale,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// On the web a registered style is a CSS class, and an inline one is compiled on every render.
export const toneStyles = StyleSheet.create(
  Object.fromEntries(
    Object.keys({ ...color, ...tones }).map((tone) => [tone, { color: getToneColor(tone) }]),
  ),
);
