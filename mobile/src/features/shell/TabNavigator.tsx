import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CrashBoundary } from './CrashBoundary';
import { FocusedOverlayScope } from './FocusedOverlayScope';
import { PartialHistoryScope } from './PartialHistoryScope';
import { TabBar } from './TabBar';

/** The router shows only the routes that are declared here. */
export function TabNavigator(): ReactElement {
  return (
    <Tabs
      // One boundary per tab keeps the tab bar, and so Help and export, reachable after a crash.
      screenLayout={({ route, children }) => (
        <CrashBoundary>
          <PartialHistoryScope routeName={route.name}>
            <FocusedOverlayScope>{children}</FocusedOverlayScope>
          </PartialHistoryScope>
        </CrashBoundary>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="progress" />
      <Tabs.Screen name="log" />
      <Tabs.Screen name="ask" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
