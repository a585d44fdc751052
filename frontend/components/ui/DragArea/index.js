import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/**
 * A view that reports a drag as `{x, y, translationY}`, relative to itself. `onMove` starts after
 * `minDistance`, which lets a button inside receive its tap.
 */
export default function DragArea({
  enabled = true,
  minDistance = 0,
  onBegin,
  onMove,
  onEnd,
  ...viewProps
}) {
  const panGesture = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .minDistance(minDistance)
    .onBegin((point) => onBegin?.(point))
    .onUpdate(onMove)
    .onFinalize(onEnd);

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
