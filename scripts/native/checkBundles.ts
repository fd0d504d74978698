import { readFileSync, statSync } from 'node:fs';
import * as z from 'zod';
import { PLATFORMS, type NativeExpectations, type Platform } from './expectations';
import { exportBundles, getBundlePath, HAS_HERMES_COMPILER } from './exportBundles';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|scripts|server)\/|\/__tests__\//;

/** `sources` are paths from the repository root, with a leading slash. */
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: Platform, areas: NativeExpectations[]): string[] {
  const bundlePath = getBundlePath(platform);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const sizeMb = statSync(bundlePath).size / 1e6;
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
  exportBundles();
  return PLATFORMS.flatMap((platform) => checkBundle(platform, areas));
}
