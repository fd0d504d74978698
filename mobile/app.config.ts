// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import deepmerge from 'deepmerge';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createAccountsConfig } from './config/accounts';
import { appearanceConfig } from './config/appearance';
import { appLockConfig } from './config/appLock';
import { baseConfig } from './config/base';
import { cameraConfig } from './config/camera';
import { crashReportingConfig } from './config/crashReporting';
import { healthConfig } from './config/health';
import { locationConfig } from './config/location';
import { notificationsConfig } from './config/notifications';
import { speechConfig } from './config/speech';
import { storageConfig } from './config/storage';
import { watchConfig } from './config/watch';
import { widgetsConfig } from './config/widgets';

// Objects merge and arrays concatenate, so each area declares only its own plugins and permissions.
const areaConfig = deepmerge.all<ExpoConfig>([
  baseConfig,
  // Manifest changes run in reverse order, and this one edits what `healthConfig` adds.
  createAccountsConfig(process.env.EXPO_PUBLIC_API_URL),
  appearanceConfig,
  appLockConfig,
  cameraConfig,
  crashReportingConfig,
  healthConfig,
  locationConfig,
  notificationsConfig,
  speechConfig,
  storageConfig,
  widgetsConfig,
  watchConfig,
]);

/** `config` is app.json, to which `eas init` writes the project id and owner. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return { ...config, ...areaConfig };
}
