import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactElement } from 'react';
import { useAreEntitiesLoaded } from '@/data';
import { CrashBoundary } from './CrashBoundary';
import { FocusedOverlayScope } from './FocusedOverlayScope';
import { PartialHistoryScope } from './PartialHistoryScope';
import { PreloadScope } from './PreloadScope';
import { TabBar } from './TabBar';

/** The router shows only the routes that are declared here. */
export function TabNavigator(): ReactElement {
  // Progress and Log are preloaded after Home has painted and the timeline's records are in memory.
  const isLazy = !useDeferredValue(useAreEntitiesLoaded(['weightReading', 'doseEntry']), false);
  return (
    <Tabs
      // One boundary per tab keeps the tab bar, and so Help and export, reachable after a crash.
      screenLayout={({ route, children }) => (
        <CrashBoundary>
          <PartialHistoryScope routeName={route.name}>
            <FocusedOverlayScope>
              <PreloadScope>{children}</PreloadScope>
            </FocusedOverlayScope>
          </PartialHistoryScope>
        </CrashBoundary>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="progress" options={{ lazy: isLazy }} />
      <Tabs.Screen name="log" options={{ lazy: isLazy }} />
      <Tabs.Screen name="ask" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
