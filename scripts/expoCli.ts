import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface ExpoCommandOptions {
  projectDirectory?: string;
  environment?: Record<string, string>;
}

/** Runs the Expo CLI offline and without prompts. Throws if it exits with a non-zero status. */
export function runExpoCommand(
  commandArguments: string[],
  { projectDirectory = MOBILE_DIRECTORY, environment }: ExpoCommandOptions = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
