import type { ExpoConfig } from 'expo/config';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_WEIGHT',
  'READ_BODY_FAT',
  'READ_LEAN_BODY_MASS',
  'READ_BLOOD_PRESSURE',
  'READ_BLOOD_GLUCOSE',
  'READ_STEPS',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_EXERCISE',
  'READ_DISTANCE',
  'READ_HEALTH_DATA_HISTORY',
  'WRITE_EXERCISE',
  'WRITE_EXERCISE_ROUTE',
  'WRITE_DISTANCE',
];

export const healthConfig: Partial<ExpoConfig> = {
  android: {
    permissions: HEALTH_CONNECT_PERMISSIONS.map((name) => `android.permission.health.${name}`),
  },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Cairnwell shows your active energy, and saves your steps, body measurements, workouts and routes to your account. If you turn on Readings, it also saves your blood pressure and glucose.',
        NSHealthUpdateUsageDescription:
          'Cairnwell adds the workouts you record, and their routes, to Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
  ],
};
