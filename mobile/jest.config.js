const expoPreset = require('jest-expo/jest-preset');

process.env.TZ = 'Europe/London';

/** Name prefixes of the packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@swmansion/react-native-bottom-sheet',
  'd3-',
  'es-toolkit',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

/** @type {import('jest').Config} */
const iosProject = {
  displayName: 'iOS',
  preset: 'jest-expo',
  rootDir: __dirname,
  roots: ['<rootDir>', '<rootDir>/../dev'],
  testMatch: ['**/{mobile,dev/fakes,dev/preview}/**/__tests__/**/*.test.{ts,tsx}'],
  // Vitest runs src/data, which needs no React Native runtime.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/data/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Android resolves other files, in React Native and in src/adapters, so it needs its own run. */
const androidProject = {
  ...iosProject,
  displayName: 'Android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/__tests__/*.test.tsx'],
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [iosProject, androidProject],
  // The first test transforms React Native when the cache is empty.
  testTimeout: 600_000,
};
