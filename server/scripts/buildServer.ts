import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

/** Replaces `outputDirectory`, from which the server's dependencies must be resolvable. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: ['main.ts', 'finishRestore.ts'].map((name) => path.join(SOURCE_DIRECTORY, name)),
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // The core workspace is TypeScript source, so it is inlined.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@cairnwell/core'),
  });
  await cp(path.join(SOURCE_DIRECTORY, 'db/migrations'), path.join(outputDirectory, 'migrations'), {
    recursive: true,
  });
}
