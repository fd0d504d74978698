import { ANDROID_MANIFEST_PATH, INFO_PLIST_PATH, type NativeExpectations } from '../expectations';

export const notificationsExpectations: NativeExpectations = {
  bundledSources: {
    shared: [
      'src/adapters/notifications.ts',
      'src/adapters/notificationResponses.ts',
      'src/adapters/backgroundRefresh.ts',
    ],
  },
  androidPermissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  generatedFiles: {
    [ANDROID_MANIFEST_PATH]: ['@drawable/notification_icon'],
    [INFO_PLIST_PATH]: [
      '<string>processing</string>',
      /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com\.expo\.modules\.backgroundtask\.processing</,
    ],
  },
};
