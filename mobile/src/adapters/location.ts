import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  PermissionStatus as ExpoPermissionStatus,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { recordingText } from '@/i18n/movement';
import type { CrashReporter, FixHandler, LocationService, PermissionStatus } from '@/services';

const TASK_NAME = 'workout-location';
/** `kCLErrorLocationUnknown`: iOS has no fix yet and keeps trying. */
const LOCATION_UNKNOWN_CODE = 0;

async function resolveStatus(response: LocationPermissionResponse): Promise<PermissionStatus> {
  if (response.status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && !isApproximate && (await hasServicesEnabledAsync())
    ? 'granted'
    : 'denied';
}

/** Call it while the entry module is evaluated: a headless launch looks the task up right after. */
export function createLocationService(crashReporter: CrashReporter): LocationService {
  let handleFixes: FixHandler | undefined;

  defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      if (error.code !== LOCATION_UNKNOWN_CODE)
        crashReporter.reportError(new Error(`location task failed with code=${error.code}`));
      return;
    }
    await handleFixes?.(
      data.locations.map(({ coords: { latitude, longitude, accuracy }, timestamp }) => ({
        latitude,
        longitude,
        timestamp,
        accuracyM: accuracy,
      })),
    );
  });

  return {
    getPermission: async () => resolveStatus(await getForegroundPermissionsAsync()),
    requestPermission: async () => resolveStatus(await requestForegroundPermissionsAsync()),
    // Updates that start in the foreground need no "all the time" permission on either platform.
    startUpdates: () =>
      startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Accuracy.BestForNavigation,
        activityType: ActivityType.Fitness,
        timeInterval: 2000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: recordingText.notification.title,
          notificationBody: recordingText.notification.body,
        },
      }),
    async stopUpdates() {
      if (await hasStartedLocationUpdatesAsync(TASK_NAME))
        await stopLocationUpdatesAsync(TASK_NAME);
    },
    setFixHandler(handler) {
      handleFixes = handler;
    },
  };
}
