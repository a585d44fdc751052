import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const getKeyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Returns 0 while the on-screen keyboard is closed, and in a browser. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
