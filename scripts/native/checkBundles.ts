import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { runExpoCommand } from '../expoCli';
import { BUILD_ENVIRONMENT, OUTPUT_DIRECTORY } from './buildSettings';
import { PLATFORMS, type NativeExpectations, type Platform } from './expectations';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|scripts|server)\/|\/__tests__\//;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
/** `sources` are paths from the repository root, with a leading slash. */
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: Platform, areas: NativeExpectations[]): string[] {
  const { bundle } = metadataSchema.parse(readExportedJson('metadata.json')).fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  const sizeMb = statSync(path.join(EXPORT_DIRECTORY, bundle)).size / 1e6;
  const format = HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript';
  console.log(`${platform} ${format}: ${sizeMb.toFixed(2)} MB from ${sources.length} modules`);

  const missingSources = areas
    .flatMap(({ bundledSources = {} }) =>
      [bundledSources.shared ?? [], bundledSources[platform] ?? []].flat(),
    )
    .filter((source) => !sources.includes(`/mobile/${source}`));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  return [
    ...missingSources.map((source) => `${platform} bundle lacks source=${source}`),
    ...developmentSources.map((source) => `${platform} bundle contains source=${source}`),
  ];
}

/** Exports the production bundles and returns a message for each unmet expectation. */
export function checkBundles(areas: NativeExpectations[]): string[] {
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
  return PLATFORMS.flatMap((platform) => checkBundle(platform, areas));
}
