import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import configPlugins from '@expo/config-plugins';
import plist from 'plist';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from '../expoCli';
import { BUILD_ENVIRONMENT, OUTPUT_DIRECTORY } from './buildSettings';
import { checkEasBuild } from './checkEasBuild';
import { checkEmbedding } from './checkEmbedding';
import { checkSwiftSyntax } from './checkSwiftSyntax';
import {
  ANDROID_MANIFEST_PATH,
  ENTITLEMENTS_PATH,
  INFO_PLIST_PATH,
  type NativeExpectations,
} from './expectations';

const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mobile');
const UNCOPIED_PATHS = ['.expo', 'android', 'dist', 'ios'];

/** Prebuild replaces ios/ and android/ and edits package.json, so it runs on a copy of mobile/. */
function copyProject(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  cpSync(MOBILE_DIRECTORY, PROJECT_DIRECTORY, {
    recursive: true,
    filter: (source) => !UNCOPIED_PATHS.includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  cpSync(
    path.join(ROOT_DIRECTORY, 'tsconfig.base.json'),
    path.join(OUTPUT_DIRECTORY, 'tsconfig.base.json'),
  );
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function listPlistKeys(relativePath: string): string[] {
  return Object.keys(plist.parse(readGeneratedFile(relativePath)));
}

/** Omits the permissions in libraries' own manifests, which only Gradle merges in. */
async function listAndroidPermissions(): Promise<string[]> {
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(PROJECT_DIRECTORY, ANDROID_MANIFEST_PATH),
  );
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

function compareNames(
  areas: NativeExpectations[],
  field: 'androidPermissions' | 'iosUsageDescriptions' | 'iosEntitlements',
  actualNames: string[],
): string[] {
  const expectedNames = areas.flatMap((area) => area[field] ?? []);
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  const unexpectedNames = actualNames.filter((name) => !expectedNames.includes(name));
  return [
    ...missingNames.map((name) => `${field} lacks name=${name}`),
    ...unexpectedNames.map((name) => `${field} has name=${name}, which no area lists`),
  ];
}

function checkGeneratedFile(relativePath: string, patterns: (string | RegExp)[]): string[] {
  if (!existsSync(path.join(PROJECT_DIRECTORY, relativePath))) {
    return [`${relativePath} was not generated`];
  }
  const text = readGeneratedFile(relativePath);
  return patterns
    .filter(
      (pattern) => !(typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text)),
    )
    .map((pattern) => `${relativePath} lacks pattern=${pattern}`);
}

/** Generates both native projects and returns a message for each unmet expectation. */
export async function checkPrebuild(areas: NativeExpectations[]): Promise<string[]> {
  copyProject();
  runExpoCommand(['prebuild', '--no-install'], {
    projectDirectory: PROJECT_DIRECTORY,
    environment: BUILD_ENVIRONMENT,
  });
  console.log(`native projects: ${path.relative(ROOT_DIRECTORY, PROJECT_DIRECTORY)}`);

  const usageKeys = listPlistKeys(INFO_PLIST_PATH).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  return [
    ...compareNames(areas, 'androidPermissions', await listAndroidPermissions()),
    ...compareNames(areas, 'iosUsageDescriptions', usageKeys),
    ...compareNames(areas, 'iosEntitlements', listPlistKeys(ENTITLEMENTS_PATH)),
    ...checkEmbedding(areas, PROJECT_DIRECTORY),
    ...(await checkEasBuild(PROJECT_DIRECTORY)),
    ...(await checkSwiftSyntax()),
    ...areas
      .flatMap((area) => Object.entries(area.generatedFiles ?? {}))
      .flatMap(([relativePath, patterns]) => checkGeneratedFile(relativePath, patterns)),
  ];
}
