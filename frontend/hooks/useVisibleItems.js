import { useState } from 'react';

/** Returns the first `initialCount` of `items`. Each `showMore` call triples the visible count. */
export function useVisibleItems(items, initialCount) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setVisibleCount(visibleCount * 3),
  };
}
