import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Holds a screen's open sheet. `open(Component, props)` opens one, and `element` renders it. `props`
 * are fixed when it opens, so values that may still be loading belong in `liveProps`.
 */
export function useSheet(liveProps) {
  const [activeSheet, setActiveSheet] = useState(null);
  // A screen stays mounted when it loses focus, and its sheet would cover the next screen.
  useFocusEffect(useCallback(() => () => setActiveSheet(null), []));
  // A sheet may open its successor before it calls `onClose`, which must then be a no-op.
  const closeSheet = () => setActiveSheet((current) => (current === activeSheet ? null : current));
  return {
    open: (Component, props) => setActiveSheet({ Component, props }),
    element: activeSheet && (
      <activeSheet.Component {...liveProps} {...activeSheet.props} onClose={closeSheet} />
    ),
  };
}
