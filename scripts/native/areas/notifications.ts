import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

export const notificationsExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/notifications.ts'] },
  androidPermissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  generatedFiles: { [ANDROID_MANIFEST_PATH]: ['@drawable/notification_icon'] },
};
