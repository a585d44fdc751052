import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const INITIAL_OFFSET = 40;
const DISMISS_THRESHOLD = 90;
const TIMING_CONFIG = { duration: 160 };

/** `start` slides a sheet up, and the `drag` gesture pulls it down to close. */
export function useSlide({ enabled, onClose }) {
  const offset = useSharedValue(enabled ? INITIAL_OFFSET : 0);
  const start = () => offset.set(withTiming(0, TIMING_CONFIG));

  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DISMISS_THRESHOLD ? onClose() : start()));

  return {
    start,
    drag,
    style: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
  };
}
