import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { size, space } from '@/styles/theme';

/** Returns the width between a screen's gutters. Unlike `onLayout`, it is known on the first render. */
export function useContentWidth() {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  return useIsWide()
    ? Math.min(width - size.sidebar, size.page) - 2 * space.xl
    : width - 2 * space.lg;
}
