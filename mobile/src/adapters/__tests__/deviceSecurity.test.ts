import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceSecurity } from '../deviceSecurity';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const { authenticateAsync, getEnrolledLevelAsync, supportedAuthenticationTypesAsync } =
  LocalAuthentication;
const { NONE, SECRET, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;
const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const isIos = Platform.OS === 'ios';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ success: true }, SECRET, 'confirmed'],
  [{ error: 'user_cancel' }, SECRET, 'cancelled'],
  [{ error: 'lockout' }, BIOMETRIC_STRONG, 'failed'],
  [{ error: 'not_enrolled' }, SECRET, 'failed'],
  [{ error: 'not_enrolled' }, NONE, 'noScreenLock'],
  [{ error: 'passcode_not_set' }, NONE, 'noScreenLock'],
])('reads %j at security level %i as %s', async (result, level, expected) => {
  authenticateAsync.mockResolvedValue(result);
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await deviceSecurity.authenticateOwner('Unlock')).toBe(expected);
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeUndefined();
});

test.each([
  [NONE, FACIAL_RECOGNITION, 'none'],
  [SECRET, FACIAL_RECOGNITION, 'passcode'],
  [BIOMETRIC_STRONG, FACIAL_RECOGNITION, isIos ? 'faceId' : 'biometrics'],
  [BIOMETRIC_STRONG, FINGERPRINT, isIos ? 'touchId' : 'biometrics'],
])('names security level %i with sensor %i as %s', async (level, type, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue([type]);
  expect(await deviceSecurity.getUnlockMethod()).toBe(expected);
});

test('protects the app switcher with the call that the platform has', async () => {
  await deviceSecurity.setAppSwitcherProtection(true);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(isIos ? [[1]] : []);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  await deviceSecurity.setAppSwitcherProtection(false);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('removing the protection succeeds without an activity, and rejects on another failure', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  ScreenCapture.allowScreenCaptureAsync
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_MISSING_ACTIVITY' }))
    .mockRejectedValueOnce(new Error('window failure'));
  await expect(deviceSecurity.setAppSwitcherProtection(false)).resolves.toBeUndefined();
  await expect(deviceSecurity.setAppSwitcherProtection(false)).rejects.toThrow('window failure');
});
