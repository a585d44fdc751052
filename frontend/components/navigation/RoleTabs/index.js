import { Tabs } from 'expo-router';
import { useIsWide } from '@/hooks/useIsWide';
import { SECTIONS_BY_ROLE } from '../sections';
import TabBar from '../TabBar';

/** The tab navigator of `userRole`. On a wide screen the sidebar replaces its tab bar. */
export default function RoleTabs({ userRole }) {
  const isWide = useIsWide();
  const sections = SECTIONS_BY_ROLE[userRole];
  const renderTabBar = ({ state }) =>
    !isWide && <TabBar sections={sections} routeName={state.routes[state.index].name} />;
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name={sections[0].name} />
    </Tabs>
  );
}
