import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits the translation so that the content still covers `viewport`. */
function clampTransform({ x, y, scale }, viewport) {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Multiplies the scale by `factor`, and keeps the content under `point` in place. */
function scaleAroundPoint(transform, factor, point, viewport) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = (point.x - viewport.width / 2) * (1 - ratio) + transform.x * ratio;
  const y = (point.y - viewport.height / 2) * (1 - ratio) + transform.y * ratio;
  return clampTransform({ x, y, scale }, viewport);
}

/** Returns the viewport's `gesture` and `handleLayout`, and the content's animated `style`. */
export function useZoom() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const point = { x: focalX, y: focalY };
    transform.set(scaleAroundPoint(transform.get(), scaleChange, point, viewport.get()));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(clampTransform({ x: x + changeX, y: y + changeY, scale }, viewport.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((point) => {
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : scaleAroundPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, point, viewport.get());
      transform.set(withTiming(target));
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    handleLayout: ({ nativeEvent }) => viewport.set(nativeEvent.layout),
    style,
  };
}
