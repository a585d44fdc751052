import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '@/components/ui/Toast';

const SHORT_DURATION_MS = 3000;
// For an error message, or a toast with an action button.
const LONG_DURATION_MS = 8000;

const ToastContext = createContext(null);
const OutletContext = createContext(null);

/** Returns `showToast(text, {tone, action: {label, onPress}})`. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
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

  const toastElement = toast && <Toast {...toast} onDismiss={() => setToast(null)} />;

  return (
    <ToastContext value={showToast}>
      <OutletContext value={{ toastElement, setToast, outletIds, setOutletIds }}>
        {children}
      </OutletContext>
      {outletIds.length === 0 && toastElement}
    </ToastContext>
  );
}

/** Renders the toast inside a modal, which would otherwise cover it. The last mounted outlet wins. */
export function ToastOutlet() {
  const { toastElement, setToast, outletIds, setOutletIds } = useContext(OutletContext);
  const id = useId();

  useEffect(() => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOutletIds]);

  // An earlier toast's button, such as Undo, could cover the modal's submit button.
  useEffect(() => setToast((toast) => (toast?.action ? null : toast)), [setToast]);

  return outletIds.at(-1) === id && toastElement;
}
