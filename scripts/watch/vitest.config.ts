import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/London';

/** The first hook compiles Swift. */
const TIMEOUT_MS = 600_000;

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../../mobile/src', import.meta.url)) } },
  test: {
    root: fileURLToPath(new URL('.', import.meta.url)),
    include: ['__tests__/*.check.ts'],
    hookTimeout: TIMEOUT_MS,
    testTimeout: TIMEOUT_MS,
  },
});
