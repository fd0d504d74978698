import { Stack } from 'expo-router/stack';
import type { ReactElement } from 'react';
import { useTheme } from '@/design';

/** A native stack without its header; each screen draws its own through `ScreenLayout`. */
export function ScreenStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // iOS otherwise treats a drag along a chart or ruler as a swipe back.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
