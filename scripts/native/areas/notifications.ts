import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

export const notificationsExpectations: NativeExpectations = {
  iosEntitlements: ['aps-environment'],
  generatedFiles: { [ANDROID_MANIFEST_PATH]: ['@drawable/notification_icon'] },
};
