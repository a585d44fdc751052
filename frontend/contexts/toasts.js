import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '@/components/ui/Toast';

const SHORT_DURATION_MS = 3000;
// For an error message, or a toast with an action button.
const LONG_DURATION_MS = 8000;

const ToastContext = createContext(null);

/** Returns `showToast(text, {tone, action: {label, onPress}})`. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((text, options) => {
    setToast({ text, ...options });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
