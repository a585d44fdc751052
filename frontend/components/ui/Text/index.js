import { Text as NativeText } from 'react-native';
import { typeScale } from '@/styles/theme';
import styles, { toneStyles } from './styles';

/** `variant` is a key of `typeScale`. `tone` is a key of `tones` or `color`. */
export default function Text({ variant = 'body', tone, align, style, ...rest }) {
  // Display sizes would overflow the layout at the largest system font scale.
  const maxFontScale = typeScale[variant].fontSize > 20 ? 1.2 : 1.8;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.base, styles[variant], toneStyles[tone], align && styles[align], style]}
      {...rest}
    />
  );
}
