import type { ComponentType } from 'react';
import type { AppServices, NetworkService, PdfSource, SharedFile } from '@/services';
import { createFakeBackgroundRefresh, type FakeBackgroundRefresh } from './backgroundRefresh';
import {
  createFakeBarcodeScanner,
  type CameraFeedProps,
  type FakeBarcodeScanner,
} from './barcodeScanner';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import { createFakeDatabases, type FakeDatabases } from './databases';
import { createFakeDeviceSecurity, type FakeDeviceSecurity } from './deviceSecurity';
import { createFakeHealthStore, type FakeHealthStore } from './healthStore';
import { createFakeFileSharing, type FakeFileSharing } from './fileSharing';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePdf, type FakePdf } from './pdf';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeMap, type FakeMap } from './routeMap';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech, type FakeSpeech } from './speech';
import type { StateStorage } from './stateStorage';
import { createFakeSystem, type FakeSystem } from './system';
import { createFakeWatch, type FakeWatch } from './watch';
import { createFakeWidgets, type FakeWidgets } from './widgets';

/** What differs between the browser preview and an in-memory test. */
export interface FakeEnvironment
  extends
    Pick<AppServices, 'authBrowser' | 'openDatabase' | 'DateTimePicker' | 'filePicker'>,
    Pick<NetworkService, 'apiUrl' | 'fetch'> {
  storage: StateStorage;
  RouteDrawing?: AppServices['RouteMapView'];
  CameraFeed?: ComponentType<CameraFeedProps>;
  setAppVisibility?: (isVisible: boolean) => void;
  onError?: (error: unknown) => void;
  onOpenUrl?: (url: string) => void;
  onShareFile?: (file: SharedFile) => void;
  onSharePdf?: (source: PdfSource) => void;
}

/** The app's services, with the controls that the preview panel and tests use. */
export interface FakeServices extends AppServices {
  backgroundRefresh: FakeBackgroundRefresh;
  barcodeScanner: FakeBarcodeScanner;
  crashReporter: FakeCrashReporter;
  databases: FakeDatabases;
  deviceSecurity: FakeDeviceSecurity;
  healthStore: FakeHealthStore;
  fileSharing: FakeFileSharing;
  location: FakeLocation;
  map: FakeMap;
  network: FakeNetwork;
  notifications: FakeNotifications;
  pdf: FakePdf;
  permissions: FakePermissions;
  speech: FakeSpeech;
  system: FakeSystem;
  watch: FakeWatch;
  widgets: FakeWidgets;
}

export function createFakeServices(environment: FakeEnvironment): FakeServices {
  const { storage } = environment;
  const databases = createFakeDatabases(environment.openDatabase, storage);
  const map = createFakeMap(storage, environment.RouteDrawing);
  const permissions = createFakePermissions(storage);
  const system = createFakeSystem(environment.onOpenUrl);
  const healthStore = createFakeHealthStore(storage, permissions, system);
  return {
    authBrowser: environment.authBrowser,
    backgroundRefresh: createFakeBackgroundRefresh(storage),
    barcodeScanner: createFakeBarcodeScanner(permissions, environment.CameraFeed),
    crashReporter: createFakeCrashReporter(environment.onError),
    databases,
    DateTimePicker: environment.DateTimePicker,
    deviceSecurity: createFakeDeviceSecurity(storage, environment.setAppVisibility),
    filePicker: environment.filePicker,
    fileSharing: createFakeFileSharing(environment.onShareFile),
    location: createFakeLocation(storage, permissions),
    map,
    network: createFakeNetwork(storage, environment),
    healthStore,
    notifications: createFakeNotifications(storage, permissions),
    openDatabase: databases.openDatabase,
    pdf: createFakePdf(environment.onSharePdf),
    permissions,
    RouteMapView: map.RouteMapView,
    secureStorage: createFakeSecureStorage(storage),
    speech: createFakeSpeech(storage, permissions),
    system,
    watch: createFakeWatch(storage, permissions, healthStore),
    widgets: createFakeWidgets(storage),
  };
}
