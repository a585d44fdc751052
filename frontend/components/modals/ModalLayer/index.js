import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureRoot } from '@/components/ui';
import { ToastOutlet } from '@/contexts/toasts';

// iOS can drop a presentation that is requested while another modal is still being dismissed, as
// when a menu item opens a form. An unmounted `Modal` reports no `onDismiss` to wait for.
const IOS_PRESENTATION_DELAY_MS = 100;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A native modal that is open while it is mounted and its screen is focused. */
export default function ModalLayer({ label, onClose, children, ...modalProps }) {
  const isFocused = useIsFocused();
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (canPresent) return undefined;
    const timer = setTimeout(() => setCanPresent(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent]);

  if (!isFocused || !canPresent) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
      {...modalProps}
    >
      <GestureRoot onAccessibilityEscape={onClose}>
        {children}
        <ToastOutlet />
      </GestureRoot>
    </Modal>
  );
}
