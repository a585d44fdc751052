import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Holds a screen's open sheet. `open(Component, props)` opens one, and `element` renders it. */
export function useSheet() {
  const [activeSheet, setActiveSheet] = useState(null);
  // A screen stays mounted when it loses focus, and its sheet would cover the next screen.
  useFocusEffect(useCallback(() => () => setActiveSheet(null), []));
  // A sheet may open its successor before it calls `onClose`, which must then be a no-op.
  const closeSheet = () => setActiveSheet((current) => (current === activeSheet ? null : current));
  return {
    open: (Component, props) => setActiveSheet({ Component, props }),
    element: activeSheet && <activeSheet.Component {...activeSheet.props} onClose={closeSheet} />,
  };
}
