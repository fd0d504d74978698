import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { SessionManager, SessionManagerContext, useSession, useSessionManager } from '@/data';
import { DoubleTapBoundary, loadFonts } from '@/design';
import { getWorkoutRecorder } from '@/features/movement';
import { getAppLock, useAppLockState } from '@/features/privacy';
import {
  AppThemeProvider,
  CrashBoundary,
  FailureView,
  runInBackground,
  useBackgroundTasks,
} from '@/features/shell';
import { commonText } from '@/i18n/common';
import { shellText } from '@/i18n/shell';
import { ServicesContext, type AppServices } from '@/services';
import { routeContext } from './routeContext';

function SessionRouter(): ReactElement | null {
  const sessionManager = useSessionManager();
  const { status } = useSession();
  const isLockLoaded = useAppLockState((state) => state.isLoaded);
  useBackgroundTasks();
  if (status === 'loading' || !isLockLoaded) return null;
  if (status !== 'failed') return <ExpoRoot context={routeContext} />;
  return (
    <FailureView
      {...shellText.storageFailure}
      action={{ label: commonText.retry, onPress: () => sessionManager.restoreSession() }}
    />
  );
}

/** Returns the root component. The splash screen stays until the fonts and the store have loaded. */
export function createAppRoot(services: AppServices): ComponentType {
  const sessionManager = new SessionManager(services);
  const fontsLoadedStore = createStore(() => false);
  services.location.setFixHandler((fixes) => getWorkoutRecorder(services).addFixes(fixes));
  services.backgroundRefresh.setRefreshHandler(() => runInBackground(sessionManager, services));
  services.notifications.setBackgroundResponseHandler(async (response) => {
    await runInBackground(sessionManager, services, response);
  });
  void sessionManager.restoreSession();
  getAppLock(services);
  void loadFonts()
    .catch((error: unknown) => services.crashReporter.reportError(error))
    .then(() => fontsLoadedStore.setState(true));

  return function AppRoot(): ReactElement | null {
    if (!useStore(fontsLoadedStore)) return null;
    return (
      <ServicesContext value={services}>
        <SessionManagerContext value={sessionManager}>
          <AppThemeProvider>
            <DoubleTapBoundary>
              <CrashBoundary>
                <SessionRouter />
              </CrashBoundary>
            </DoubleTapBoundary>
          </AppThemeProvider>
        </SessionManagerContext>
      </ServicesContext>
    );
  };
}
