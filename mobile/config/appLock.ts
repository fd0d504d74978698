import type { ExpoConfig } from 'expo/config';

export const appLockConfig: Partial<ExpoConfig> = {
  // expo-screen-capture declares it to detect screenshots on Android 13, which the app never does.
  android: { blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'] },
  plugins: [
    [
      'expo-local-authentication',
      { faceIDPermission: 'Cairnwell uses Face ID to unlock, so that only you see your records.' },
    ],
  ],
};
