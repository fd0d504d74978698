import { DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmationOutlet, useAppTheme } from '@/design';

export function AppLayout(): ReactElement {
  const { name, colors } = useAppTheme();
  // Navigators show this background behind their screens during a transition.
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <ConfirmationOutlet />
      <Slot />
    </ThemeProvider>
  );
}
