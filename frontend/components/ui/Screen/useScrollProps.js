import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { color, size, space } from '@/styles/theme';
import styles from './styles';

/** Returns the style that centers a screen's content between its gutters. */
export function useColumnStyle(narrow) {
  return [styles.column, useIsWide() && styles.wideColumn, narrow && styles.narrowColumn];
}

/** Returns the height covered by the home indicator and the floating tab bar. */
export function useBottomInset() {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasTabBar = !useIsWide() && isInTabs;
  return useSafeAreaInsets().bottom + (hasTabBar ? size.tabBar + space.md : 0);
}

/** Returns the props for a screen's scroll view or list: padding and pull to refresh. */
export function useScrollProps({ narrow, query, footer }) {
  const [refreshing, setRefreshing] = useState(false);
  const bottomInset = useBottomInset();

  function refreshQuery() {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      useColumnStyle(narrow),
      styles.content,
      { paddingBottom: space.lg + (footer ? 0 : bottomInset) },
    ],
    refreshControl: query && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refreshQuery}
        tintColor={color.accent}
        colors={[color.accent]}
      />
    ),
  };
}
