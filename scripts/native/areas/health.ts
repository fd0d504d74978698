import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

const READ_TYPES = [
  'ACTIVE_CALORIES_BURNED',
  'BLOOD_GLUCOSE',
  'BLOOD_PRESSURE',
  'BODY_FAT',
  'DISTANCE',
  'EXERCISE',
  'HEALTH_DATA_HISTORY',
  'LEAN_BODY_MASS',
  'STEPS',
  'WEIGHT',
];
const WRITTEN_TYPES = ['DISTANCE', 'EXERCISE', 'EXERCISE_ROUTE'];

export const healthExpectations: NativeExpectations = {
  bundledSources: {
    ios: ['src/adapters/health/healthKit.ts'],
    android: ['src/adapters/health/healthConnect.ts'],
  },
  androidPermissions: [
    ...READ_TYPES.map((type) => `android.permission.health.READ_${type}`),
    ...WRITTEN_TYPES.map((type) => `android.permission.health.WRITE_${type}`),
  ],
  iosUsageDescriptions: ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'],
  iosEntitlements: ['com.apple.developer.healthkit'],
  generatedFiles: {
    [ANDROID_MANIFEST_PATH]: [
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
    ],
  },
};
