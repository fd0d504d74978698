import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { runExpoCommand } from '../expoCli';
import { BUILD_ENVIRONMENT, OUTPUT_DIRECTORY } from './buildSettings';
import { PLATFORMS, type Platform } from './expectations';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const METADATA_PATH = path.join(EXPORT_DIRECTORY, 'metadata.json');

/** React Native ships no Hermes compiler for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});

/** Exports each platform's production bundle, with its source map beside it. */
export function exportBundles(): void {
  runExpoCommand(
    [
      'export',
      '--source-maps',
      'external',
      '--output-dir',
      EXPORT_DIRECTORY,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    { environment: BUILD_ENVIRONMENT },
  );
}

export function hasExportedBundles(): boolean {
  return existsSync(METADATA_PATH);
}

export function getBundlePath(platform: Platform): string {
  const { fileMetadata } = metadataSchema.parse(JSON.parse(readFileSync(METADATA_PATH, 'utf8')));
  return path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
}
