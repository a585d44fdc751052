import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const AnimatedView = Animated.View;

/** Returns the `style` that moves an `AnimatedView` down by an offset, and that offset's setters. */
export function useAnimatedOffset(initialOffset) {
  const offset = useSharedValue(initialOffset);
  return {
    style: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    setOffset: (value) => offset.set(value),
    animateOffset: (value, duration) => offset.set(withTiming(value, { duration })),
  };
}
