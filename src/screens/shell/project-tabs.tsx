import { Tabs } from 'expo-router/tabs';

import { FocusedSession } from './focused-session';
import { PROJECT_TABS, TabBar } from './tab-bar';

export function ProjectTabs() {
  return (
    <Tabs
      screenLayout={({ children }) => <FocusedSession>{children}</FocusedSession>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {PROJECT_TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
