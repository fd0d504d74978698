import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../expoCli';

const PACKAGE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/watch');
/** These import only Foundation. */
const SOURCE_PATHS = [
  'targets/watch/Model',
  'targets/watch-widget/NextDoseEntry.swift',
  'modules/watch-bridge/ios/MessageHeaders.swift',
];

function runSwift(swiftArguments, options) {
  try {
    return execFileSync('swift', swiftArguments, { cwd: PACKAGE_DIRECTORY, ...options });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error('test:watch requires `swift` 5.9 or later on PATH', { cause: error });
  }
}

export function buildSwiftRunner() {
  const sourceDirectory = path.join(PACKAGE_DIRECTORY, 'Sources');
  const options = { recursive: true, preserveTimestamps: true };
  rmSync(sourceDirectory, { recursive: true, force: true });
  cpSync(path.join(ROOT_DIRECTORY, 'scripts/watch/runner'), PACKAGE_DIRECTORY, options);
  for (const sourcePath of SOURCE_PATHS)
    cpSync(
      path.join(MOBILE_DIRECTORY, sourcePath),
      path.join(sourceDirectory, path.basename(sourcePath)),
      options,
    );
  runSwift(['build'], { stdio: 'inherit' });
}

/** Returns the Swift model's state after each of `steps`. */
export function runSwiftSteps(steps) {
  const options = { input: JSON.stringify(steps), encoding: 'utf8', maxBuffer: Infinity };
  return JSON.parse(runSwift(['run', '--skip-build', 'WatchRunner'], options));
}
