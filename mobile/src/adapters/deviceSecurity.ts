import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceSecurityService } from '@/services';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

/** The app also unmounts when Android destroys its activity, and the flag with it. */
async function clearSecureFlag(): Promise<void> {
  try {
    await allowScreenCaptureAsync();
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_MISSING_ACTIVITY'))
      throw error;
  }
}

/** No key is bound to a biometric, so changing or removing one cannot make stored data unreadable. */
export const deviceSecurity: DeviceSecurityService = {
  async getUnlockMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    // Android lists the sensors that exist, and not those that are enrolled.
    if (Platform.OS !== 'ios') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticateOwner(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'confirmed';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // `not_enrolled` and `not_available` also occur with a passcode set, so the error cannot decide.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noScreenLock' : 'failed';
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS !== 'ios') return isEnabled ? preventScreenCaptureAsync() : clearSecureFlag();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
