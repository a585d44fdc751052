import { KeyboardAvoidingView, Platform } from 'react-native';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Shrinks to the area above the keyboard, which may cover the `bottomInset` that `children` reserve. */
export default function KeyboardAvoider({ bottomInset, ...viewProps }) {
  // Android's hide event excludes the system bars from the window, which would leave their height
  // as padding in an edge-to-edge app.
  const isEnabled = useKeyboardHeight() > 0 || Platform.OS !== 'android';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEnabled}
      keyboardVerticalOffset={-bottomInset}
      {...viewProps}
    />
  );
}
