import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/London';

/** These need a module in its initial state, or change a library's global settings. */
const ISOLATED_TEST_FILES = [
  'core/src/catalogue/__tests__/search.test.ts',
  'core/src/units/__tests__/unitProperties.test.ts',
];

// Vitest runs everything that needs no React Native runtime; Jest runs the rest of mobile/.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared modules',
          include: ['{core,server,dev/backend,mobile/src/data}/**/__tests__/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_TEST_FILES],
          // A worker loads each module once for all of its files.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_TEST_FILES } },
    ],
  },
});
