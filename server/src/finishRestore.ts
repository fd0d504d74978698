import { open } from 'node:fs/promises';
import { partition } from 'es-toolkit/array/partition';
import { union } from 'es-toolkit/array/union';
import { ConfigError, parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { readDeletionHashes } from './modules/accounts/deletionLog';
import { listEventFiles, parseEvents } from './modules/restore/erasureFiles';
import { reconcileRestoredDatabase } from './modules/restore/reconcileRestoredDatabase';
import { replayErasures } from './modules/restore/replayErasures';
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
  const config = parseConfig(process.env);
  const directory = config.ERASURE_LOG_DIRECTORY;
  const eventPaths = await listEventFiles(directory);
  if (eventPaths.length === 0 && logPaths.length === 0) {
    throw new ConfigError(
      'Usage: npm run restore:finish -- [server log]...\n' +
        `ERASURE_LOG_DIRECTORY=${directory} must hold the erasure log of every replica.`,
    );
  }
  const { events, incompleteLineCount } = await parseEvents(readLogLines(eventPaths));
  const [accountEvents, otherEvents] = partition(events, ({ type }) => type === 'accountDeleted');
  const deletionHashes = union(
    accountEvents.map(({ subjectHash }) => subjectHash),
    await readDeletionHashes(readLogLines(logPaths)),
  );
  const dependencies = createDependencies(config);
  try {
    await migrateDatabase(dependencies.database);
    const replayedCount = await replayErasures(dependencies, otherEvents);
    console.error(
      `erasure log directory=${directory} fileCount=${eventPaths.length} replayedCount=${replayedCount} incompleteLineCount=${incompleteLineCount}`,
    );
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
