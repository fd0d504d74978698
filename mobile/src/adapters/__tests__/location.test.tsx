import { render } from '@testing-library/react-native';
import { GoogleRouteMap } from '../GoogleRouteMap';
import { createLocationService } from '../location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  Marker: () => null,
  Polyline: () => null,
}));

const library = jest.requireMock<Record<string, jest.Mock>>('expo-location');
const { defineTask } = jest.requireMock<Record<string, jest.Mock>>('expo-task-manager');
const { default: MapView } = jest.requireMock<Record<string, jest.Mock>>('react-native-maps');
const reportError = jest.fn();
const location = createLocationService({ reportError });

afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'undetermined', granted: false }, true, 'undetermined'],
  [{ status: 'granted', granted: true }, true, 'granted'],
  [{ status: 'granted', granted: true }, false, 'denied'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, true, 'denied'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, true, 'denied'],
])('maps permission=%j with isEnabled=%s', async (response, isEnabled, expected) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(response);
  library.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  expect(await location.getPermission()).toBe(expected);
});

test('passes task locations to the handler and reports task errors', async () => {
  const handleFixes = jest.fn();
  location.setFixHandler(handleFixes);
  const [[, runTask]] = defineTask.mock.calls;
  await runTask({
    data: {
      locations: [
        { timestamp: 1.5, coords: { latitude: 51, longitude: 0, accuracy: 8, speed: 1 } },
      ],
    },
    error: null,
  });
  await runTask({ data: null, error: { code: 1, message: 'denied' } });
  expect(handleFixes.mock.calls).toEqual([
    [[{ latitude: 51, longitude: 0, timestamp: 1.5, accuracyM: 8 }]],
  ]);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('stops only a started task, since the library throws otherwise', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await location.stopUpdates();
  await location.stopUpdates();
  expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['', 0, false],
  ['key', 10_000, true],
])('reports an unavailable map for apiKey=%j after %d ms', async (apiKey, delayMs, isMounted) => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY = apiKey;
  const onUnavailable = jest.fn();
  await render(<GoogleRouteMap points={[[51, 0, 0]]} onUnavailable={onUnavailable} />);
  jest.advanceTimersByTime(delayMs);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(MapView.mock.calls.length > 0).toBe(isMounted);
});
