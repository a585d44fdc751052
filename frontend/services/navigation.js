import { router } from 'expo-router';

/** Pops the history, or goes to `fallbackHref` when the screen was opened by a deep link. */
export const goBack = (fallbackHref = '/') =>
  router.canGoBack() ? router.back() : router.replace(fallbackHref);

/** Navigates to a tab route, first dismissing any stack screens above the tab navigator. */
export function goToTab(href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
