import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { gradient } from '@/styles/theme';
import Touchable from '../Touchable';
import styles from './styles';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** `variant` is `list`, the rounder `tile`, or `hero` for a screen's main figure. */
export default function Card({ variant = 'list', style, children, ...rest }) {
  const Surface = rest.href || rest.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, styles[variant], style]} {...rest}>
      {variant === 'hero' && (
        <LinearGradient colors={gradient.hero} {...DIAGONAL} style={styles.gradientFill} />
      )}
      {children}
    </Surface>
  );
}
