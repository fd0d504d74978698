import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from '../../../scripts/expoCli';

const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview');
const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const HASH_PATH = join(OUTPUT_DIRECTORY, '.source-hash');
const SOURCE_PATHS = [
  'package-lock.json',
  'patches',
  'core',
  'mobile/assets',
  'mobile/createMetroConfig.js',
  'mobile/src',
  'dev/demoAccount.ts',
  'dev/demoHealthData.ts',
  'dev/demoProducts.ts',
  'dev/fakes',
  'dev/phoneShape.ts',
  'dev/preview',
];
const IGNORED_NAME_PATTERN = /^(\..*|__tests__|dist|node_modules|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

function listSourceFiles(relativePath: string): string[] {
  const path = join(ROOT_DIRECTORY, relativePath);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [relativePath] : [];
  return readdirSync(path)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .sort()
    .flatMap((name) => listSourceFiles(join(relativePath, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const relativePath of SOURCE_PATHS.flatMap(listSourceFiles)) {
    hash.update(`\0${relativePath}\0`).update(readFileSync(join(ROOT_DIRECTORY, relativePath)));
  }
  return hash.digest('hex');
}

/** Returns the directory of a production export of the preview, building it if a source changed. */
export async function exportPreview(): Promise<string> {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash)
    return OUTPUT_DIRECTORY;

  console.log('Exporting the preview…');
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT } },
  );
  writeFileSync(HASH_PATH, sourceHash);
  return OUTPUT_DIRECTORY;
}
