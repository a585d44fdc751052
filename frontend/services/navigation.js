import { router } from 'expo-router';
import { Platform } from 'react-native';

/** Pops the history, or goes to `fallbackHref` when the screen was opened by a deep link. */
export const goBack = (fallbackHref = '/') =>
  router.canGoBack() ? router.back() : router.replace(fallbackHref);

/**
 * Navigates to a tab route. A phone first dismisses any stack screens above the tab navigator. A
 * browser keeps them, because dismissing a screen removes it from the browser's history.
 */
export function goToTab(href) {
  if (Platform.OS !== 'web' && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
