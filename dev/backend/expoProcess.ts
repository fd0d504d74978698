import { spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from '../../scripts/expoCli';
import type { Backend } from './startBackend';

const EXPO_TARGETS = {
  preview: {
    directory: '../preview',
    flags: ['--web', '--localhost'],
    environment: { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  },
  device: { directory: '../../mobile', flags: ['--dev-client', '--lan'], environment: {} },
};

export function spawnExpo(
  target: keyof typeof EXPO_TARGETS,
  port: number,
  backend: Backend,
): ChildProcess {
  const { directory, flags, environment } = EXPO_TARGETS[target];
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...flags, '--port', String(port)], {
    cwd: fileURLToPath(new URL(directory, import.meta.url)),
    stdio: 'inherit',
    env: {
      ...process.env,
      ...environment,
      ...EXPO_OFFLINE_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: backend.apiUrl,
    },
  });
}
