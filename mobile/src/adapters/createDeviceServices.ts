import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '@/services';
import { authBrowser } from './authBrowser';
import { createBackgroundRefreshService } from './backgroundRefresh';
import { barcodeScanner } from './barcodeScanner';
import { createCrashReporter } from './crashReporter';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceSecurity } from './deviceSecurity';
import { fileSharing } from './fileSharing';
import { filePicker } from './filePicker';
import { GoogleRouteMap } from './GoogleRouteMap';
import { deviceHealthStore } from './health/deviceHealthStore';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPdfService } from './pdf';
import { createSecureStorage } from './secureStorage';
import { createSpeechService } from './speech';
import { createSystemService } from './system';
import { followDeviceTimeZone } from './timeZone';
import { createWatchService } from './watch';
import { createWidgetService } from './widgets';

export function createDeviceServices(): AppServices {
  // First, so that a failure in any other adapter is reported.
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  followDeviceTimeZone();
  return {
    authBrowser,
    backgroundRefresh: createBackgroundRefreshService(),
    barcodeScanner,
    crashReporter,
    DateTimePicker: DeviceDateTimePicker,
    deviceSecurity,
    filePicker,
    fileSharing,
    // A getter, so that the health library is evaluated after the first screen has painted.
    get healthStore() {
      return deviceHealthStore;
    },
    location: createLocationService(crashReporter),
    network: createNetworkService(process.env.EXPO_PUBLIC_API_URL, crashReporter),
    notifications: createNotificationService(),
    openDatabase: createAsyncStorage,
    pdf: createPdfService(fileSharing),
    RouteMapView: GoogleRouteMap,
    secureStorage: createSecureStorage(createAsyncStorage('cairnwell-installation')),
    speech: createSpeechService(crashReporter),
    system: createSystemService(crashReporter),
    watch: createWatchService(),
    widgets: createWidgetService(),
  };
}
