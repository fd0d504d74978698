import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';
import { createSystemService } from '../system';

const mockGetLocales = jest.fn<unknown, []>();

jest.mock('expo-crypto', () => ({ randomUUID: () => '1B9D6BCD-BBFD-4B2D-9B5D-AB8DFBBD4BED' }));
jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

const reportError = jest.fn();
const system = createSystemService({ reportError });

afterEach(() => jest.restoreAllMocks());

test('creates lower-case ids', () => {
  expect(system.createId()).toBe('1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed');
});

test.each([
  ['uk', 'GB', 'stLb'],
  ['metric', 'GB', 'kg'],
  ['us', 'US', 'kg'],
  [null, 'GB', 'stLb'],
  [null, 'FR', 'kg'],
])(
  'measurement system %s in %s defaults to %s and ml',
  (measurementSystem, regionCode, weightUnit) => {
    mockGetLocales.mockReturnValue([{ measurementSystem, regionCode }]);
    expect(system.getDefaultUnits()).toEqual({ weightUnit, volumeUnit: 'ml' });
  },
);

test('opens addresses and the app settings', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await system.openUrl('tel:111');
  await system.openAppSettings();
  expect(openUrl).toHaveBeenCalledWith('tel:111');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [29, 'clock-tick'],
  [30, 'confirm'],
])('signals success on Android API level %i with %s', (apiLevel, expectedType) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  system.playHaptic('success');
  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
});

test('reports a haptics failure without throwing', async () => {
  const error = new Error('unavailable');
  jest.mocked(notificationAsync).mockRejectedValueOnce(error);
  system.playHaptic('success');
  await Promise.resolve();
  expect(reportError).toHaveBeenCalledWith(error);
});
