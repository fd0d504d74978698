import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is inlined.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@cairnwell/core'),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
