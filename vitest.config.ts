import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/London';

const TEST_DIRECTORIES = '{core,server,scripts,dev/backend,mobile/src/data}/**/__tests__/**';
/** These need a module in its initial state. */
const ISOLATED_TEST_FILES = ['core/src/catalogue/__tests__/search.test.ts'];
/** These start and kill server processes, and run in `npm run test:extended`. */
const EXTENDED_TEST_FILES = [`${TEST_DIRECTORIES}/*.extended.test.ts`];
const TIMEOUT_MS = 60_000;
/** A test file opens up to about 12 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 6;

const resolve = { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } };
const projectOptions = {
  testTimeout: TIMEOUT_MS,
  hookTimeout: TIMEOUT_MS,
  expect: { poll: { timeout: TIMEOUT_MS / 2 } },
  setupFiles: ['./vitest.setup.ts'],
};

// Vitest runs everything that needs no React Native runtime; Jest runs the rest of mobile/.
export default defineConfig({
  test: {
    // A project that inherited this through `extends` would ignore `--maxWorkers`.
    maxWorkers: Math.max(1, Math.min(availableParallelism() - 1, MAX_WORKER_COUNT)),
    projects: [
      {
        resolve,
        test: {
          ...projectOptions,
          name: 'shared modules',
          include: [`${TEST_DIRECTORIES}/*.test.ts`],
          exclude: [...defaultExclude, ...ISOLATED_TEST_FILES, ...EXTENDED_TEST_FILES],
          // A worker loads each module once for all of its files.
          isolate: false,
        },
      },
      { resolve, test: { ...projectOptions, name: 'isolated', include: ISOLATED_TEST_FILES } },
      { resolve, test: { ...projectOptions, name: 'extended', include: EXTENDED_TEST_FILES } },
    ],
  },
});
