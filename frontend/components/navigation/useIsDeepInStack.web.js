import { useNavigationState, useRoute } from '@react-navigation/native';

const MAX_MOUNTED_SCREENS = 5;

/**
 * True if the caller's stack screen is too far below the top to stay mounted. In a browser the stack
 * mirrors the history, so it grows for as long as the page is open.
 */
export function useIsDeepInStack() {
  const { key } = useRoute();
  return useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREENS).some((route) => route.key === key),
  );
}
