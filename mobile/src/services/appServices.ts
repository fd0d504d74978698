import { createContext, useContext } from 'react';
import type { BackgroundRefreshService } from './backgroundRefresh';
import type { BarcodeScanner } from './barcodeScanner';
import type { WatchService, WidgetService } from './companion';
import type { DeviceSecurityService } from './deviceSecurity';
import type { FilePicker } from './filePicker';
import type { AuthBrowserService } from './authBrowser';
import type { FileSharingService } from './fileSharing';
import type { HealthStore } from './healthStore';
import type { LocationService, RouteMapView } from './location';
import type { NotificationService } from './notifications';
import type { PdfService } from './pdf';
import type { SpeechService } from './speech';
import type { KeyValueDatabase, SecureStorage } from './storage';
import type { CrashReporter, DateTimePicker, NetworkService, SystemService } from './system';

/** Everything that the app needs from the device. An entry point constructs it and passes it in. */
export interface AppServices {
  openDatabase(name: string): KeyValueDatabase;
  secureStorage: SecureStorage;
  deviceSecurity: DeviceSecurityService;
  network: NetworkService;
  notifications: NotificationService;
  backgroundRefresh: BackgroundRefreshService;
  speech: SpeechService;
  barcodeScanner: BarcodeScanner;
  system: SystemService;
  crashReporter: CrashReporter;
  authBrowser: AuthBrowserService;
  fileSharing: FileSharingService;
  pdf: PdfService;
  healthStore: HealthStore;
  location: LocationService;
  DateTimePicker: DateTimePicker;
  RouteMapView: RouteMapView;
  filePicker: FilePicker;
  watch: WatchService;
  widgets: WidgetService;
  /** Replaces the measured insets, for a host whose window reports none. */
  safeAreaInsets?: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
