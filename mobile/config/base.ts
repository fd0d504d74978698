import { APP_IDENTIFIER } from '@cairnwell/core/appLinks';
import type { ExpoConfig } from 'expo/config';

export const baseConfig: ExpoConfig = {
  name: 'Cairnwell',
  slug: 'cairnwell',
  scheme: 'cairnwell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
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
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};
