import type { ExpoConfig } from 'expo/config';

export const storageConfig: Partial<ExpoConfig> = {
  android: {
    // Keeps health records out of cloud backups.
    allowBackup: false,
    // Files pass through the system picker and share sheet, which need no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  // `faceIDPermission: false` would delete the description that the app lock needs.
  plugins: ['expo-secure-store'],
};
