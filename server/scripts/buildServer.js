import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');
const MANIFEST_PATH = path.join(import.meta.dirname, '../package.json');

/**
 * Replaces `outputDirectory`, from which the server's dependencies must be resolvable.
 *
 * @param {string} outputDirectory
 * @returns {Promise<void>}
 */
export async function buildServer(outputDirectory) {
  const manifest = JSON.parse(await readFile(MANIFEST_PATH, 'utf8'));
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: ['main.ts', 'finishRestore.ts', 'importProducts.ts'].map((name) =>
      path.join(SOURCE_DIRECTORY, name),
    ),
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
