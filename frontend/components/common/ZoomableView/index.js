import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import styles from './styles';
import { useZoom } from './useZoom';

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag pans them. */
export default function ZoomableView({ children }) {
  const zoom = useZoom();

  return (
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} style={styles.viewport} onLayout={zoom.handleLayout}>
        <Animated.View style={[styles.content, zoom.style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
