import { DefaultTheme, Slot, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ConfirmationOutlet,
  settleConfirmation,
  subscribeToReducedMotion,
  useAppTheme,
} from '@/design';
import { AppLockGate } from '@/features/privacy';
import { useServices } from '@/services';

/** A question concerns the screen that asked it, so opening another screen cancels it. */
function ScreenConfirmation(): ReactElement {
  const pathname = usePathname();
  useEffect(() => () => settleConfirmation(false), [pathname]);
  return <ConfirmationOutlet />;
}

export function AppLayout(): ReactElement {
  const { name, colors } = useAppTheme();
  const { safeAreaInsets } = useServices();
  const measuredInsets = useSafeAreaInsets();
  useEffect(subscribeToReducedMotion, []);
  // Navigators show this background behind their screens during a transition.
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <SafeAreaInsetsContext value={safeAreaInsets ?? measuredInsets}>
        <AppLockGate>
          <Slot />
          <ScreenConfirmation />
        </AppLockGate>
      </SafeAreaInsetsContext>
    </ThemeProvider>
  );
}
