import { APP_IDENTIFIER, APP_SCHEME } from '@cairnwell/core/appLinks';
import type { ExpoConfig } from 'expo/config';

export const baseConfig: ExpoConfig = {
  name: 'Cairnwell',
  slug: 'cairnwell',
  scheme: APP_SCHEME,
  version: '1.1.0',
  platforms: ['ios', 'android'],
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    // The watch targets copy this at prebuild, before EAS writes its number to the phone app.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER || '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'en-GB' },
  },
  android: {
    package: APP_IDENTIFIER,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};
