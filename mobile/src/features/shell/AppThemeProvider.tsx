import { DEFAULT_PROFILE } from '@cairnwell/core/entities';
import { useEffect, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { selectProfile, useSession } from '@/data';
import { createTheme, ThemeContext } from '@/design';
import { useServices } from '@/services';

const COLOR_SCHEMES = {
  system: 'auto',
  light: 'light',
  dark: 'dark',
  highContrast: 'light',
} as const;

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Applies the signed-in user's theme and text size, or the system's appearance before sign-in. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const session = useSession();
  const state = session.status === 'active' ? session.store.state : null;
  const profile = useSyncExternalStore(state?.subscribe ?? subscribeToNothing, () =>
    state ? selectProfile(state.getState()) : DEFAULT_PROFILE,
  );
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = profile.theme === 'system' ? systemThemeName : profile.theme;
  const theme = useMemo(
    () => createTheme(themeName, profile.textSize),
    [themeName, profile.textSize],
  );
  const { background } = theme.colors;
  useEffect(
    () => system.setAppearance(COLOR_SCHEMES[profile.theme], background),
    [system, profile.theme, background],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
