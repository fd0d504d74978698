import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { CrashReporter, NetworkService } from '@/services';

const API_URL_PATTERN = /^https?:\/\/[^\s/]+\S*$/;

function parseApiUrl(setting: string | undefined): string {
  const apiUrl = setting?.trim() ?? '';
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL="${apiUrl}" must be the server's http(s) address. Set it and rebuild the app.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

export function createNetworkService(
  apiUrlSetting: string | undefined,
  crashReporter: CrashReporter,
): NetworkService {
  return {
    apiUrl: parseApiUrl(apiUrlSetting),
    fetch: (url, init) => fetch(url, init),
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      let isSubscribed = true;

      function handleState(state: NetworkState): void {
        // Android reports a connection before it has validated that the internet is reachable.
        const isOnline = state.isInternetReachable ?? state.isConnected ?? true;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      }

      const subscription = addNetworkStateListener(handleState);
      getNetworkStateAsync()
        .then((state) => {
          // An event that has already arrived is newer than this result.
          if (isSubscribed && wasOnline === undefined) handleState(state);
        })
        .catch((error: unknown) => crashReporter.reportError(error));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
