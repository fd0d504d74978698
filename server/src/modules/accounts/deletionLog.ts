import { createHash } from 'node:crypto';
import type { AppDependencies } from '../../dependencies';

/** Part of the stored format: a restore reads the logs of earlier releases. */
const MARKER_PREFIX = 'account_deleted_';
const MARKER_PATTERN = new RegExp(`(?<=${MARKER_PREFIX})[0-9a-f]{64}`, 'g');

/**
 * Writes a second record of a deletion, apart from the erasure log, at every `LOG_LEVEL`.
 * The marker is the hash of a random id, and has no character that a log collector would escape.
 */
export function logAccountDeletion(
  { logStream = process.stdout, getNow }: AppDependencies,
  userId: string,
): void {
  const marker = MARKER_PREFIX + createHash('sha256').update(userId).digest('hex');
  logStream.write(`${JSON.stringify({ time: getNow(), msg: marker })}\n`);
}

/** Returns the distinct account hashes in `logLines`, which may have any format. */
export async function readDeletionHashes(logLines: AsyncIterable<string>): Promise<string[]> {
  const hashes = new Set<string>();
  for await (const line of logLines)
    line.match(MARKER_PATTERN)?.forEach((hash) => hashes.add(hash));
  return [...hashes];
}
