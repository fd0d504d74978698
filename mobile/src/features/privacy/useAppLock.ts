import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { reportActionFailure } from '@/features/common';
import { useServices, type AppServices } from '@/services';
import { AppLock, type AppLockSettings, type AppLockState } from './appLock';

const locksByServices = new WeakMap<AppServices, AppLock>();

/** The first call starts loading the setting. The lock then follows the app's state for its lifetime. */
export function getAppLock(services: AppServices): AppLock {
  const existingLock = locksByServices.get(services);
  if (existingLock) return existingLock;
  const appLock = new AppLock(services);
  locksByServices.set(services, appLock);
  // The system can launch the app in the background, to deliver a location or a watch message.
  if (AppState.currentState === 'background') appLock.handleAppState('background');
  AppState.addEventListener('change', (appState) => appLock.handleAppState(appState));
  void appLock.loadSettings();
  return appLock;
}

export function useAppLockState<Value>(selector: (state: AppLockState) => Value): Value {
  return useStore(getAppLock(useServices()).state, selector);
}

/** The returned function shows a failure to the user, and then resolves with false. */
export function useUpdateLockSettings(): (changes: Partial<AppLockSettings>) => Promise<boolean> {
  const services = useServices();
  return async (changes) => {
    try {
      await getAppLock(services).updateSettings(changes);
      return true;
    } catch (error) {
      reportActionFailure(services.crashReporter, error);
      return false;
    }
  };
}
