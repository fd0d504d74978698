import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { WatchService } from '@/services';

/** Implemented in modules/watch-bridge. */
interface WatchBridgeModule extends Omit<WatchService, 'publishSnapshot' | 'subscribeToInbox'> {
  publishSnapshot(json: string): Promise<void>;
  addListener(eventName: 'onInboxChange', listener: () => void): { remove(): void };
}

const unpairedWatchService: WatchService = {
  isPaired: async () => false,
  publishSnapshot: async () => undefined,
  listInboxMessages: async () => [],
  removeInboxMessage: async () => undefined,
  subscribeToInbox: () => () => undefined,
};

/** The watch app is for Apple Watch, which pairs only with an iPhone. */
export function createWatchService(): WatchService {
  if (Platform.OS !== 'ios') return unpairedWatchService;
  const bridge = requireNativeModule<WatchBridgeModule>('WatchBridge');
  return {
    isPaired: () => bridge.isPaired(),
    // The watch shows no weight, so it receives none.
    publishSnapshot: (snapshot) =>
      bridge.publishSnapshot(JSON.stringify({ ...snapshot, weight: null })),
    listInboxMessages: () => bridge.listInboxMessages(),
    removeInboxMessage: (name) => bridge.removeInboxMessage(name),
    subscribeToInbox(listener) {
      const subscription = bridge.addListener('onInboxChange', listener);
      return () => subscription.remove();
    },
  };
}
