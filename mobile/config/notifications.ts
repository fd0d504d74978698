import type { ExpoConfig } from 'expo/config';
import { palettes } from '../src/design/palettes';

export const notificationsConfig: Partial<ExpoConfig> = {
  // Without it, Android 12 and later may delay a reminder.
  android: { permissions: ['android.permission.SCHEDULE_EXACT_ALARM'] },
  plugins: [
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: palettes.light.accent,
        // Reminders are scheduled on the device, so the app needs no push entitlement.
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
  ],
};
