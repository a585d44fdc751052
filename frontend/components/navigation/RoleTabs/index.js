import { Tabs } from 'expo-router';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useIsWide } from '@/hooks/useIsWide';
import { useUser } from '@/hooks/useUser';
import AccessGuard from '../AccessGuard';
import ScreenErrorBoundary from '../ScreenErrorBoundary';
import { SECTIONS_BY_ROLE } from '../sections';
import TabBar from '../TabBar';
import { useIsDeepInStack } from '../useIsDeepInStack';

// On by default only on a phone. Without it, inactive tabs stay in a browser's focus order.
if (Platform.OS === 'web') enableScreens();

// A browser's Back retraces every visit. Android's back button visits each tab once.
const BACK_BEHAVIOR = Platform.select({ web: 'fullHistory', default: 'history' });

/** The tab navigator of `userRole`. On a wide screen the sidebar replaces its tab bar. */
export default function RoleTabs({ userRole }) {
  const user = useUser();
  const isDeepInStack = useIsDeepInStack();
  const hasTabBar = !useIsWide() && !isDeepInStack && user?.role === userRole;
  const sections = SECTIONS_BY_ROLE[userRole];
  const renderTabBar = ({ state }) =>
    hasTabBar && <TabBar sections={sections} routeName={state.routes[state.index].name} />;
  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) =>
        !isDeepInStack && (
          <AccessGuard group={userRole}>
            <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
          </AccessGuard>
        )
      }
      tabBar={renderTabBar}
    >
      <Tabs.Screen name={sections[0].name} />
    </Tabs>
  );
}
