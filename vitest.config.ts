import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/London';

// Vitest runs everything that needs no React Native runtime; Jest runs the rest of mobile/.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['{core,server,dev/backend,mobile/src/data}/**/__tests__/**/*.test.ts'],
    // A worker loads each module once for all of its files, so no test may mock a module.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
