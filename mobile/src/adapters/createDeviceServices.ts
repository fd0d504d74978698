import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '@/services';
import { createCrashReporter } from './crashReporter';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createNetworkService } from './network';
import { secureStorage } from './secureStorage';
import { createSystemService } from './system';

export function createDeviceServices(): AppServices {
  // First, so that a failure in any other adapter is reported.
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    crashReporter,
    DateTimePicker: DeviceDateTimePicker,
    network: createNetworkService(process.env.EXPO_PUBLIC_API_URL, crashReporter),
    openDatabase: createAsyncStorage,
    secureStorage,
    system: createSystemService(crashReporter),
  };
}
