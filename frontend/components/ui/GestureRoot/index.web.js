import { View } from 'react-native';
import styles from './styles';

/** A browser has its own pointer events, so the web bundle omits Gesture Handler and Reanimated. */
export default function GestureRoot({ children }) {
  return <View style={styles.root}>{children}</View>;
}
