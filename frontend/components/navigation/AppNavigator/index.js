import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { Stack, useSegments } from 'expo-router';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { useUser } from '@/hooks/useUser';
import { isPushSupported } from '@/services/push';
import { color } from '@/styles/theme';
import AccessGuard from '../AccessGuard';
import PushListener from '../PushListener';
import ScreenErrorBoundary from '../ScreenErrorBoundary';
import Sidebar from '../Sidebar';
import { useIsDeepInStack } from '../useIsDeepInStack';
import styles from './styles';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: color.accent, background: color.page },
};

function StackScreenLayout({ route, children }) {
  const isDeepInStack = useIsDeepInStack();
  // A tab navigator guards its own screens. Unmounting it would discard the open tab and its params.
  if (route.name.endsWith('(tabs)')) return children;
  if (isDeepInStack) return null;
  return (
    <AccessGuard group={/^\((\w+)\)/.exec(route.name)?.[1]}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </AccessGuard>
  );
}

const renderScreenLayout = (props) => <StackScreenLayout {...props} />;

export default function AppNavigator() {
  const user = useUser();
  const role = user?.role;
  const [routeGroup] = useSegments();
  const isStandaloneRoute = ['(public)', '(auth)'].includes(routeGroup);
  // The index route has no group. Its redirect would replace a screen that a push had opened.
  const usesPush = Boolean(role && routeGroup) && user.services.push && isPushSupported();
  const hasSidebar = useIsWide() && Boolean(role) && !isStandaloneRoute;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <View style={styles.container}>
        {hasSidebar && <Sidebar userRole={role} />}
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
        {usesPush && <PushListener />}
      </View>
    </ThemeProvider>
  );
}
