import { INFO_PLIST_PATH, type NativeExpectations } from '../expectations';

export const appLockExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/deviceSecurity.ts'] },
  androidPermissions: ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  iosUsageDescriptions: ['NSFaceIDUsageDescription'],
  generatedFiles: { [INFO_PLIST_PATH]: ['uses Face ID to unlock'] },
};
