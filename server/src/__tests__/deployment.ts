import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/backend/databases';
import { seedAccount } from '../../../dev/backend/seed/seedAccount';
import { DEV_SERVER_SETTINGS } from '../../../dev/backend/serverSettings';
import { buildServer } from '../../scripts/buildServer';
import { createEmail, createTestDatabaseName, PASSWORD } from './harness';

export const runProgram = promisify(execFile);

/** The production build on a new database. Both are removed after the file's tests. */
export async function createTestDeployment() {
  const databaseName = createTestDatabaseName();
  const databaseUrl = getDatabaseUrl(databaseName);
  const outputDirectory = path.join(import.meta.dirname, '../../.cache', databaseName);
  const erasureDirectory = path.join(outputDirectory, 'erasures');
  const dumpPath = path.join(outputDirectory, 'backup.dump');
  const env = {
    ...DEV_SERVER_SETTINGS,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '3',
    ERASURE_LOG_DIRECTORY: erasureDirectory,
    SMTP_URL: 'smtp://unused.invalid',
    LOG_LEVEL: 'info',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const children: ChildProcess[] = [];
  afterAll(async () => {
    children.forEach((child) => child.kill('SIGKILL'));
    await dropDatabase(databaseName);
    await rm(outputDirectory, { recursive: true, force: true });
  });
  await Promise.all([createDatabaseIfMissing(databaseName), buildServer(outputDirectory)]);

  async function startReplica(settings: Record<string, string> = {}) {
    const child = spawn(process.execPath, [path.join(outputDirectory, 'main.js')], {
      env: { ...env, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    children.push(child);
    const logLines: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`replica exited with code=${code}`)));
      createInterface(child.stdout).on('line', (line) => {
        logLines.push(line);
        const origin = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (origin) resolve(origin);
      });
    });
    async function killProcess() {
      child.kill('SIGKILL');
      await once(child, 'close');
    }
    function createClient(token?: string) {
      return async (method: string, requestPath: string, payload?: object) => {
        const response = await fetch(url + requestPath, {
          method,
          headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(payload && { 'content-type': 'application/json' }),
          },
          body: JSON.stringify(payload),
        });
        const headers = Object.fromEntries(response.headers);
        return { status: response.status, headers, body: await response.json() };
      };
    }
    return { url, child, logLines, killProcess, createClient };
  }

  return {
    databaseName,
    databaseUrl,
    outputDirectory,
    erasureDirectory,
    startReplica,
    createBackup: () =>
      runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]),
    async restoreBackup() {
      await dropDatabase(databaseName);
      await createDatabaseIfMissing(databaseName);
      const options = ['--single-transaction', '--no-owner', `--dbname=${databaseUrl}`];
      await runProgram('pg_restore', [...options, dumpPath]);
    },
    /** Returns new credentials for `email`, creating an active account if it has none. */
    createCredentials: (email = createEmail()) =>
      seedAccount(databaseUrl, { email, password: PASSWORD, dayCount: 0 }),
    finishRestore: (...logPaths: string[]) =>
      runProgram(process.execPath, [path.join(outputDirectory, 'finishRestore.js'), ...logPaths], {
        env,
      }),
  };
}
