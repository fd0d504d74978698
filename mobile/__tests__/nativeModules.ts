// Stands in for the native modules that jest-expo lacks or leaves without behaviour.
import { randomUUID as mockRandomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { createMemoryDatabaseFactory } from '../../dev/fakes/databases';

const openDatabase = createMemoryDatabaseFactory();
const getGrantedPermission = async () => ({ status: 'granted', granted: true });
const keychain = new Map<string, string>();

export const device = {
  /** The last content of each widget, as JSON. */
  widgets: new Map<string, string>(),
  watchInbox: new Map<string, string>(),
  watchSnapshots: [] as string[],
};

const asyncStorage = {
  getValues: async (name, keys) =>
    Object.entries(await openDatabase(name).getMany(keys)).map(([key, value]) => ({ key, value })),
  setValues: (name, entries) =>
    openDatabase(name).setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value]))),
  removeValues: (name, keys) => openDatabase(name).removeMany(keys),
  getKeys: (name) => openDatabase(name).getAllKeys(),
  clearStorage: (name) => openDatabase(name).clear(),
};

Object.assign(NativeModules, {
  RNAsyncStorage: asyncStorage,
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: (tree, name) => device.widgets.set(name, JSON.stringify(tree)),
  },
  HealthConnect: {
    getSdkStatus: async () => 3,
    initialize: async () => true,
    getGrantedPermissions: async () => [],
  },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNMapsAirModule: {},
});

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: async () => null },
  // Status 1 is `Restricted`.
  ExpoBackgroundTask: { getStatusAsync: async () => 1, unregisterTaskAsync: async () => undefined },
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: async () => ({}) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async (_id, channel) => channel },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: getGrantedPermission,
    getExactAlarmPermissionsAsync: getGrantedPermission,
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: async (id) => id,
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationsHandlerModule: {},
  ExpoSpeechRecognition: {
    getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  },
  ExpoTopicSubscriptionModule: {},
  ExpoWidgets: {
    Widget: class {
      constructor(name) {
        this.name = name;
      }
      updateTimeline([{ props }]) {
        device.widgets.set(this.name, JSON.stringify(props));
      }
    },
  },
  WatchBridge: {
    isPaired: async () => true,
    publishSnapshot: async (json) => device.watchSnapshots.push(json),
    listInboxMessages: async () => [...device.watchInbox].map(([name, json]) => ({ name, json })),
    removeInboxMessage: async (name) => device.watchInbox.delete(name),
  },
});

jest.mock('@sentry/react-native', () => ({
  init: () => undefined,
  captureException: (error) => console.error(error),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  },
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  supportedAuthenticationTypesAsync: async () => [],
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: mockRandomUUID,
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    // HealthKit binds every method at import. Each returns false, which reads as "unavailable".
    createHybridObject: () => new Proxy({}, { get: () => () => false }),
  },
}));
