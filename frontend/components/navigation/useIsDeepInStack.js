/** A phone keeps every stack screen mounted, because returning to a tab empties its stack. */
export const useIsDeepInStack = () => false;
