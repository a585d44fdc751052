import { useState } from 'react';
import { Animated } from 'react-native';

export const AnimatedView = Animated.View;

export function useAnimatedOffset(initialOffset) {
  const [offset] = useState(() => new Animated.Value(initialOffset));
  return {
    style: { transform: [{ translateY: offset }] },
    setOffset: (value) => offset.setValue(value),
    animateOffset: (toValue, duration) =>
      Animated.timing(offset, { toValue, duration, useNativeDriver: false }).start(),
  };
}
