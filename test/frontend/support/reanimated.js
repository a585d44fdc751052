// The parts of Reanimated that the app and Gesture Handler use. Animations finish at once. The
// library's own mock imports all of its source, which Jest would have to compile.
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

const listeners = new Set();
let writeCount = 0;

function subscribeToWrites(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const createSharedValue = (value) => ({
  get: () => value,
  set(nextValue) {
    value = nextValue;
    writeCount += 1;
    listeners.forEach((listener) => listener());
  },
});

function useAnimatedStyle(getStyle) {
  useSyncExternalStore(subscribeToWrites, () => writeCount);
  return getStyle();
}

const useSharedValue = (value) => useState(() => createSharedValue(value))[0];

export const reanimatedMock = {
  __esModule: true,
  default: { View, createAnimatedComponent: (Component) => Component },
  clamp: (value, min, max) => Math.min(Math.max(value, min), max),
  setGestureState() {},
  useAnimatedStyle,
  useEvent() {},
  useSharedValue,
  withTiming: (value) => value,
};
