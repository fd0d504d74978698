import { router } from 'expo-router';
import { Stack } from 'expo-router/stack';
import type { ReactElement } from 'react';
import { useAppTheme } from '@/design';
import { CrashBoundary } from './CrashBoundary';
import { FocusedOverlayScope } from './FocusedOverlayScope';
import { PartialHistoryScope } from './PartialHistoryScope';

/** A native stack without its header; each screen draws its own through `ScreenLayout`. */
export function ScreenStack(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <CrashBoundary onGoHome={() => router.dismissTo('/')}>
          <PartialHistoryScope routeName={route.name}>
            <FocusedOverlayScope>{children}</FocusedOverlayScope>
          </PartialHistoryScope>
        </CrashBoundary>
      )}
      screenOptions={{
        headerShown: false,
        // iOS otherwise treats a drag along a chart or ruler as a swipe back.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
