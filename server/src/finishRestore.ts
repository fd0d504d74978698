import { open } from 'node:fs/promises';
import { ConfigError, parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { readDeletionHashes } from './modules/accounts/deletionLog';
import { reconcileRestoredDatabase } from './modules/restore/reconcileRestoredDatabase';
import { closeDependencies, createDependencies } from './server';

/** Refuses a compressed file, in which no deletion would be found. */
async function* readLogLines(logPaths: readonly string[]): AsyncGenerator<string> {
  for (const logPath of logPaths) {
    for await (const line of (await open(logPath)).readLines()) {
      if (line.includes('\0'))
        throw new ConfigError(`logPath=${logPath} is not UTF-8 text; decompress or convert it`);
      yield line;
    }
  }
}

async function finishRestore(logPaths: readonly string[]): Promise<void> {
  if (logPaths.length === 0) {
    throw new ConfigError(
      'Usage: npm run restore:finish -- <log file>...\n' +
        'The files must hold the output of every replica since the backup was started.',
    );
  }
  const config = parseConfig(process.env);
  const deletionHashes = await readDeletionHashes(readLogLines(logPaths));
  const dependencies = createDependencies(config);
  try {
    await migrateDatabase(dependencies.database);
    const counts = await reconcileRestoredDatabase(dependencies, deletionHashes);
    console.log(JSON.stringify({ loggedDeletionCount: deletionHashes.length, ...counts }));
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await finishRestore(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
