import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SystemService } from '@/services';

export const APP_SETTINGS_URL = 'app-settings:';

export interface FakeSystem extends SystemService {
  /** Addresses that the app opened, oldest first. The system settings are `APP_SETTINGS_URL`. */
  openedUrls: StoreApi<readonly string[]>;
}

export function createFakeSystem(onOpenUrl?: (url: string) => void): FakeSystem {
  const openedUrls = createStore<readonly string[]>(() => []);
  const recordUrl = (url: string): void => openedUrls.setState((urls) => [...urls, url], true);
  return {
    openedUrls,
    createId: () => crypto.randomUUID(),
    getDefaultUnits: () => ({ weightUnit: 'stLb', volumeUnit: 'ml' }),
    openAppSettings: async () => recordUrl(APP_SETTINGS_URL),
    async openUrl(url) {
      recordUrl(url);
      onOpenUrl?.(url);
    },
    playHaptic: () => undefined,
    setAppearance: () => undefined,
  };
}
